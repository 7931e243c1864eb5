import { TEMPLATE_TYPES } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { getCheckIcon } from '../../checks/checkIcons';
import ChoiceField from '../../components/form/ChoiceField';
import FormTextField from '../../components/form/FormTextField';
import SelectField from '../../components/form/SelectField';
import { useFormField } from '../../components/form/useFormField';
import { listCategoryOptions } from '../describeTemplate';
import CoolingFields from './CoolingFields';
import EntryListField from './EntryListField';
import LimitFields from './LimitFields';
import type { TemplateFormControl } from './templateForm';

type Props = { control: TemplateFormControl };

const TemplateFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const typeField = useFormField(control, 'type');
  const categoryField = useFormField(control, 'category');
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
        {...categoryField}
        label={t('templates.fields.category')}
        icon={getCheckIcon({ type, category: categoryField.value })}
        options={listCategoryOptions()}
      />
      <ChoiceField
        {...typeField}
        label={t('templates.fields.type')}
        options={TEMPLATE_TYPES.map(value => ({
          value,
          label: t(`checks.types.${value}`),
        }))}
      />
      {type === 'temperature' && <LimitFields control={control} />}
      {type === 'passfail' && <EntryListField control={control} name="items" />}
      {type === 'cooling' && <CoolingFields control={control} />}
      <EntryListField control={control} name="correctiveOptions" />
    </>
  );
};

export default TemplateFields;
