import type { Template } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';

type Props = { template: Template };

/** Explains why kitchens are not using the content on screen. */
const StatusNotice = ({ template }: Props) => {
  const { t } = useTranslation();
  const { status, version, hasUnpublishedChanges } = template;

  if (status === 'retired') {
    return (
      <Notice
        tone="neutral"
        icon="archive-outline"
        message={t('templates.detail.retiredNotice')}
      />
    );
  }
  return hasUnpublishedChanges ? (
    <Notice
      tone="warning"
      icon="pencil-outline"
      message={
        status === 'draft'
          ? t('templates.detail.draftNotice')
          : t('templates.detail.changesNotice', { version })
      }
    />
  ) : null;
};

export default StatusNotice;
