import type { Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useAcknowledgeSiteMutation } from '../../api/alertsApi';
import Button from '../../components/Button';
import {
  showErrorMessage,
  showSuccessMessage,
} from '../../components/feedback/flashMessages';
import { useConfirmation } from '../../context/ConfirmationContext';
import { describeFailure } from '../../i18n/errorMessages';

type Props = {
  site: Site;
  /** The site's open overdue and missed alerts. */
  count: number;
  variant: 'primary' | 'secondary';
};

const AcknowledgeSiteButton = ({ site, count, variant }: Props) => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [acknowledgeSite, { isLoading }] = useAcknowledgeSiteMutation();

  const submitAcknowledgement = async () => {
    try {
      const { acknowledgedCount } = await acknowledgeSite(site.id).unwrap();
      showSuccessMessage(t('alerts.bulk.done', { count: acknowledgedCount }));
    } catch (error) {
      showErrorMessage(describeFailure(error));
    }
  };

  const confirmAcknowledgement = () => {
    requestConfirmation({
      title: t('alerts.bulk.title', { count }),
      message: t('alerts.bulk.message', { siteName: site.name }),
      confirmLabel: t('alerts.bulk.confirm'),
    }).then(isConfirmed => (isConfirmed ? submitAcknowledgement() : undefined));
  };

  return (
    <Button
      variant={variant}
      label={t('alerts.bulk.action', { count })}
      isLoading={isLoading}
      onPress={confirmAcknowledgement}
    />
  );
};

export default AcknowledgeSiteButton;
