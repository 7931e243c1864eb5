import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OptionRow from '../form/OptionRow';
import Sheet from '../sheets/Sheet';
import SheetScrollView from '../sheets/SheetScrollView';
import CustomRangeForm from './CustomRangeForm';
import {
  DATE_RANGE_PRESETS,
  type DateRangeChoice,
  type DateRangePreset,
  describeDateRange,
  resolveDateRange,
} from './dateRangeChoice';

export type DateRangeProps = {
  value: DateRangeChoice;
  /** The site's current date, which is the latest that can be chosen. */
  today: string;
  presets?: readonly DateRangePreset[];
  onChange: (choice: DateRangeChoice) => void;
};

type Props = DateRangeProps & { onClose: () => void };

/** Chooses a preset or a custom range, then closes. */
const DateRangeSheet = ({
  value,
  today,
  presets = DATE_RANGE_PRESETS,
  onChange,
  onClose,
}: Props) => {
  const { t } = useTranslation();
  const [isEditingCustomRange, setIsEditingCustomRange] = useState(false);
  const isCustom = typeof value !== 'string';

  const selectChoice = (choice: DateRangeChoice) => {
    onClose();
    onChange(choice);
  };

  return (
    <Sheet title={t('dateRange.title')} onClose={onClose}>
      {isEditingCustomRange ? (
        <CustomRangeForm
          initialRange={resolveDateRange(value, today)}
          today={today}
          onSubmit={selectChoice}
        />
      ) : (
        <SheetScrollView>
          {presets.map(preset => (
            <OptionRow
              key={preset}
              label={t(`dateRange.presets.${preset}`)}
              description={describeDateRange(
                resolveDateRange(preset, today),
                today,
              )}
              isSelected={preset === value}
              onPress={() => selectChoice(preset)}
            />
          ))}
          <OptionRow
            label={t('dateRange.custom')}
            description={isCustom ? describeDateRange(value, today) : undefined}
            isSelected={isCustom}
            onPress={() => setIsEditingCustomRange(true)}
          />
        </SheetScrollView>
      )}
    </Sheet>
  );
};

export default DateRangeSheet;
