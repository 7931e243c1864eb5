import type { Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useClosureMessage } from '../useClosureMessage';

type Props = { site: Site };

/** For a closed day that still has checks. */
const ClosedNotice = ({ site }: Props) => {
  const { t } = useTranslation();
  const closureMessage = useClosureMessage(site);

  return closureMessage ? (
    <Notice
      tone="info"
      icon="moon-outline"
      title={`${t('closures.closedToday')}.`}
      message={`${closureMessage} ${t('closures.remainingChecks')}`}
    />
  ) : null;
};

export default ClosedNotice;
