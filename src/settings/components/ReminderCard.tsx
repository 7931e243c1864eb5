import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChoiceChips from '../../components/form/ChoiceChips';
import ReminderPermissionNotice from '../../notification/components/ReminderPermissionNotice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme';
import { preferencesChanged } from '../preferencesSlice';

const LEAD_TIMES_MINS = [5, 10, 15, 30];

const ReminderCard = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLeadMins = useAppSelector(
    state => state.preferences.reminderLeadMins,
  );

  return (
    <Card title={t('settings.reminders')}>
      <AppText variant="detail" color={colors.secondaryText}>
        {t('settings.leadTimeMessage')}
      </AppText>
      <ChoiceChips
        options={LEAD_TIMES_MINS.map(count => ({
          value: count,
          label: t('settings.minutes', { count }),
        }))}
        value={currentLeadMins}
        onChange={reminderLeadMins =>
          dispatch(preferencesChanged({ reminderLeadMins }))
        }
      />
      <ReminderPermissionNotice />
    </Card>
  );
};

export default ReminderCard;
