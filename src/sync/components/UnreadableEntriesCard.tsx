import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme';
import { dismissUnreadableEntries } from '../queue/queueThunks';

const UnreadableEntriesCard = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const count = useAppSelector(state => state.queue.unreadableKeys.length);

  const dismissCard = () =>
    dispatch(dismissUnreadableEntries()).catch(error =>
      crashReporter.recordError(error),
    );

  return count > 0 ? (
    <Card title={t('sync.unreadable.title', { count })}>
      <AppText variant="detail" color={colors.secondaryText}>
        {t('sync.unreadable.message')}
      </AppText>
      <Button
        variant="secondary"
        label={t('sync.unreadable.dismiss')}
        onPress={dismissCard}
      />
    </Card>
  ) : null;
};

export default UnreadableEntriesCard;
