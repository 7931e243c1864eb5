import { useTranslation } from 'react-i18next';
import type { Check } from '../../checks/Check';
import Button from '../../components/Button';
import ActionBar from '../../components/layout/ActionBar';

type Props = {
  nextCheck: Check | undefined;
  isSaving: boolean;
  /** Receives the check to open afterwards, if the user asked for it. */
  onSave: (nextCheck?: Check) => void;
};

const SaveBar = ({ nextCheck, isSaving, onSave }: Props) => {
  const { t } = useTranslation();

  return (
    <ActionBar isNarrow>
      {nextCheck && (
        <Button
          variant="secondary"
          label={t('recording.saveAndNext')}
          isDisabled={isSaving}
          onPress={() => onSave(nextCheck)}
        />
      )}
      <Button
        label={t('recording.save')}
        isLoading={isSaving}
        onPress={() => onSave()}
      />
    </ActionBar>
  );
};

export default SaveBar;
