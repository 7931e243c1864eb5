import { type CalendarEvent, getEventWarning } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { describePeriod } from '../../closures/describePeriod';
import OptionRow from '../../components/form/OptionRow';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';

type Props = {
  event: CalendarEvent;
  today: string;
  isSelected: boolean;
  onPress: () => void;
};

const EventRow = ({ event, today, isSelected, onPress }: Props) => {
  const { t } = useTranslation();
  const warning = getEventWarning(event);

  return (
    <Stack gap="xs">
      <OptionRow
        role="checkbox"
        label={event.name}
        description={describePeriod(event, today)}
        isSelected={isSelected}
        onPress={onPress}
      />
      {warning && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message={t(`closures.warnings.${warning}`)}
        />
      )}
    </Stack>
  );
};

export default EventRow;
