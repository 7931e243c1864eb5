import { type CoolingLimits, getLocalTime, isScheduled } from '@trivet/domain';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Check } from '../../checks/Check';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipScroller from '../../components/ChipScroller';
import FormTextField from '../../components/form/FormTextField';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Notice from '../../components/Notice';
import AlreadyRecordedNotice from '../../recording/components/AlreadyRecordedNotice';
import CheckHeader from '../../recording/components/CheckHeader';
import SkipChip from '../../recording/components/SkipChip';
import { selectRecentLabels } from '../../recording/details/recordDetails';
import { useTimingWarning } from '../../recording/useTimingWarning';
import { useAppSelector } from '../../store/hooks';
import { selectInstanceRecords } from '../../sync/localDataSelectors';
import { commonStyles, useLayout } from '../../theme';
import CoolingPlanCard from './CoolingPlanCard';

type Props = {
  check: Check;
  limits: CoolingLimits;
  timezone: string;
  control: Control<{ dish: string }>;
  onSubmit: () => void;
  onSkip: (skipReason: string) => Promise<boolean>;
  onBack?: () => void;
};

const DishStep = ({
  check,
  limits,
  timezone,
  control,
  onSubmit,
  onSkip,
  onBack,
}: Props) => {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { instance, template } = check;
  const { field } = useController({ control, name: 'dish' });
  const timingWarning = useTimingWarning(instance);
  const recentDishes = useAppSelector(state =>
    selectRecentLabels(state, instance.siteId, 'dish'),
  );
  // `startedAt` outlives its batch when the record is voided.
  const hasRecords = useAppSelector(
    state => selectInstanceRecords(state, instance.id).length > 0,
  );

  const submitRecentDish = (dish: string) => {
    field.onChange(dish);
    onSubmit();
  };

  return (
    <Screen>
      <CheckHeader check={check} timezone={timezone} onBack={onBack} />
      <ScreenScrollView isNarrow>
        <AlreadyRecordedNotice instanceId={instance.id} timezone={timezone} />
        {instance.startedAt !== null && !hasRecords && (
          <Notice
            tone="warning"
            icon="warning-outline"
            message={t('cooling.start.startedElsewhere', {
              time: getLocalTime(instance.startedAt, timezone),
            })}
          />
        )}
        {instance.startedAt === null && timingWarning && (
          <Notice tone="warning" icon="time-outline" message={timingWarning} />
        )}
        <FormTextField
          control={control}
          name="dish"
          label={t('cooling.start.dishLabel')}
          placeholder={t('cooling.start.dishPlaceholder')}
          icon="restaurant-outline"
          returnKeyType="next"
          onSubmitEditing={() => onSubmit()}
        />
        {recentDishes.length > 0 && (
          <ChipScroller isWrapping={isTablet}>
            {recentDishes.map(dish => (
              <Chip
                key={dish}
                label={dish}
                onPress={() => submitRecentDish(dish)}
              />
            ))}
          </ChipScroller>
        )}
        <CoolingPlanCard limits={limits} />
        {isScheduled(instance) && (
          <View style={commonStyles.wrappingRow}>
            <SkipChip template={template} onSkip={onSkip} />
          </View>
        )}
      </ScreenScrollView>
      <ActionBar isNarrow>
        <Button
          label={t('cooling.start.next')}
          trailingIcon="arrow-forward"
          onPress={onSubmit}
        />
      </ActionBar>
    </Screen>
  );
};

export default DishStep;
