import type { Template } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import SelectField from '../../components/form/SelectField';
import { useFormField } from '../../components/form/useFormField';
import { compareNames } from '../../i18n/formatters';
import { summariseContent } from '../../templates/describeTemplate';
import type { ScheduleFormControl } from './useScheduleForm';

type Props = { control: ScheduleFormControl; templates: Template[] };

const TemplateField = ({ control, templates }: Props) => {
  const { t } = useTranslation();
  const field = useFormField(control, 'templateId');
  const options = templates
    .map(template => ({
      value: template.id,
      label: template.name,
      description: summariseContent(template),
    }))
    .sort((first, second) => compareNames(first.label, second.label));

  return (
    <SelectField
      {...field}
      label={t('schedules.editor.template')}
      placeholder={t('schedules.editor.templatePlaceholder')}
      icon="clipboard-outline"
      options={options}
    />
  );
};

export default TemplateField;
