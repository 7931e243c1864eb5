import { useTranslation } from 'react-i18next';
import FieldRow from '../../components/form/FieldRow';
import FormTemperatureField from '../../components/form/FormTemperatureField';
import type { TemplateFormControl } from './templateForm';

type Props = { control: TemplateFormControl };

const LimitFields = ({ control }: Props) => {
  const { t } = useTranslation();

  return (
    <FieldRow hint={t('templates.editor.limitsHint')}>
      {(['minC', 'maxC'] as const).map(name => (
        <FormTemperatureField
          key={name}
          control={control}
          name={name}
          label={t(`templates.fields.${name}`)}
          placeholder={t('templates.noLimit')}
        />
      ))}
    </FieldRow>
  );
};

export default LimitFields;
