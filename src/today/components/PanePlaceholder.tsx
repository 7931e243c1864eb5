import { useTranslation } from 'react-i18next';
import type { Check } from '../../checks/Check';
import EmptyState from '../../components/states/EmptyState';

type Props = {
  checks: Check[];
  onOpenCheck: (check: Check) => void;
};

/** Fills the tablet's detail pane while no check is open. */
const PanePlaceholder = ({ checks, onOpenCheck }: Props) => {
  const { t } = useTranslation();
  const firstCheck = checks.find(check => check.instance.outcome === null);

  return firstCheck ? (
    <EmptyState
      icon="thermometer-outline"
      title={t('today.chooseCheckTitle')}
      message={t('today.chooseCheckMessage')}
      action={{
        label: t('today.startCheck', { name: firstCheck.name }),
        onPress: () => onOpenCheck(firstCheck),
      }}
    />
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      tone="pass"
      title={t('today.allDoneTitle')}
      message={t('today.allDoneMessage')}
    />
  );
};

export default PanePlaceholder;
