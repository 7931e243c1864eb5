import { TEMPLATE_TYPES } from '@trivet/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCheckIcon } from '../../checks/checkIcons';
import ChoiceChips from '../../components/form/ChoiceChips';
import Field from '../../components/form/Field';
import FormTextField from '../../components/form/FormTextField';
import SelectField from '../../components/form/SelectField';
import { listCategoryOptions } from '../describeTemplate';
import CoolingFields from './CoolingFields';
import EntryListField from './EntryListField';
import LimitFields from './LimitFields';
import type { TemplateFormControl } from './templateForm';

type Props = { control: TemplateFormControl };

const TemplateFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: categoryField } = useController({ control, name: 'category' });
  const type = typeField.value;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('templates.editor.name')}
        placeholder={t('templates.editor.namePlaceholder')}
      />
      <SelectField
        label={t('templates.fields.category')}
        icon={getCheckIcon({ type, category: categoryField.value })}
        options={listCategoryOptions()}
        value={categoryField.value}
        onChange={categoryField.onChange}
      />
      <Field label={t('templates.fields.type')}>
        <ChoiceChips
          options={TEMPLATE_TYPES.map(value => ({
            value,
            label: t(`checks.types.${value}`),
          }))}
          value={type}
          onChange={typeField.onChange}
        />
      </Field>
      {type === 'temperature' && <LimitFields control={control} />}
      {type === 'passfail' && <EntryListField control={control} name="items" />}
      {type === 'cooling' && <CoolingFields control={control} />}
      <EntryListField control={control} name="correctiveOptions" />
    </>
  );
};

export default TemplateFields;
