import type { CoolingProgress } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ActionBar from '../../components/layout/ActionBar';

type Props = {
  status: CoolingProgress['status'];
  isSaving: boolean;
  onTakeReading: () => void;
  onCorrectiveAction: () => void;
  onSave: () => void;
};

const TimerActions = ({
  status,
  isSaving,
  onTakeReading,
  onCorrectiveAction,
  onSave,
}: Props) => {
  const { t } = useTranslation();

  return (
    <ActionBar isNarrow>
      {status === 'cooling' && (
        <Button
          icon="thermometer-outline"
          label={t('cooling.reading.title')}
          onPress={onTakeReading}
        />
      )}
      {status === 'overdue' && (
        <Button
          variant="secondary"
          label={t('cooling.timer.addReading')}
          onPress={onTakeReading}
        />
      )}
      {status === 'overdue' && (
        <Button
          label={t('cooling.timer.closeAsFail')}
          onPress={onCorrectiveAction}
        />
      )}
      {status === 'failed' && (
        <Button
          label={t('recording.recordCorrectiveAction')}
          trailingIcon="arrow-forward"
          onPress={onCorrectiveAction}
        />
      )}
      {status === 'passed' && (
        <Button
          label={t('recording.save')}
          isLoading={isSaving}
          onPress={onSave}
        />
      )}
    </ActionBar>
  );
};

export default TimerActions;
