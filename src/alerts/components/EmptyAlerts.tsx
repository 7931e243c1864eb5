import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/states/EmptyState';

const APPEARANCES = {
  open: { icon: 'checkmark-done-outline', tone: 'pass' },
  closed: { icon: 'archive-outline', tone: 'neutral' },
  device: { icon: 'cloud-offline-outline', tone: 'neutral' },
} as const;

type Props = { listName: keyof typeof APPEARANCES };

const EmptyAlerts = ({ listName }: Props) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      {...APPEARANCES[listName]}
      title={t(`alerts.empty.${listName}.title`)}
      message={t(`alerts.empty.${listName}.message`)}
    />
  );
};

export default EmptyAlerts;
