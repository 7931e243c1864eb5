import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import FieldRow from '../../components/form/FieldRow';
import FormTemperatureField from '../../components/form/FormTemperatureField';
import FormTextField from '../../components/form/FormTextField';
import SwitchRow from '../../components/form/SwitchRow';
import { useFormField } from '../../components/form/useFormField';
import { colors } from '../../theme';
import type { TemplateFormControl } from './templateForm';

type Props = { control: TemplateFormControl };

const CoolingFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const twoStages = useFormField(control, 'hasTwoStages');

  const renderStage = (
    temperatureName: 'coolingStageC' | 'coolingTargetC',
    minutesName: 'coolingStageMins' | 'coolingMaxMins',
    hint?: string,
  ) => (
    <FieldRow hint={hint}>
      <FormTemperatureField
        control={control}
        name={temperatureName}
        label={t(`templates.editor.${temperatureName}`)}
      />
      <FormTextField
        control={control}
        name={minutesName}
        label={t(`templates.editor.${minutesName}`)}
        inputMode="numeric"
        trailing={
          <AppText color={colors.secondaryText}>
            {t('templates.editor.minutes')}
          </AppText>
        }
      />
    </FieldRow>
  );

  return (
    <>
      <SwitchRow
        {...twoStages}
        label={t('templates.editor.twoStages')}
        description={t('templates.editor.twoStagesHint')}
      />
      {twoStages.value && renderStage('coolingStageC', 'coolingStageMins')}
      {renderStage(
        'coolingTargetC',
        'coolingMaxMins',
        t('templates.editor.coolingHint'),
      )}
    </>
  );
};

export default CoolingFields;
