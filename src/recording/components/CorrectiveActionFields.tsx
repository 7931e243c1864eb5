import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../../components/form/Field';
import FormTextField from '../../components/form/FormTextField';
import OptionRow from '../../components/form/OptionRow';
import { describeFieldError } from '../../i18n/errorMessages';
import type { CorrectiveActionForm } from '../useCorrectiveActionForm';
import RecheckFields from './RecheckFields';

const CorrectiveActionFields = ({
  form: { control },
  presetActions,
  limits,
}: CorrectiveActionForm) => {
  const { t } = useTranslation();
  const presetAction = useController({ control, name: 'presetAction' });
  const { field: isOtherAction } = useController({
    control,
    name: 'isOtherAction',
  });
  const hasPresets = presetActions.length > 0;

  /** Null selects the free-text option. */
  const selectAction = (action: string | null) => {
    isOtherAction.onChange(action === null);
    presetAction.field.onChange(action);
  };

  return (
    <>
      {hasPresets && (
        <Field
          label={t('correctiveAction.actionLabel')}
          error={describeFieldError(presetAction.fieldState.error?.message)}
        >
          {presetActions.map(action => (
            <OptionRow
              key={action}
              label={action}
              isSelected={action === presetAction.field.value}
              onPress={() => selectAction(action)}
            />
          ))}
          <OptionRow
            label={t('correctiveAction.otherAction')}
            isSelected={isOtherAction.value}
            onPress={() => selectAction(null)}
          />
        </Field>
      )}
      {isOtherAction.value && (
        <FormTextField
          control={control}
          name="otherAction"
          label={t(
            hasPresets
              ? 'correctiveAction.otherActionLabel'
              : 'correctiveAction.actionLabel',
          )}
          autoFocus={hasPresets}
          multiline
        />
      )}
      {limits && <RecheckFields control={control} limits={limits} />}
      <FormTextField
        control={control}
        name="responsible"
        label={t('correctiveAction.responsible')}
        icon="person-outline"
        autoCapitalize="words"
      />
    </>
  );
};

export default CorrectiveActionFields;
