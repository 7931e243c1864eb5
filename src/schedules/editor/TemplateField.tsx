import type { Template } from '@trivet/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SelectField from '../../components/form/SelectField';
import { describeFieldError } from '../../i18n/errorMessages';
import { compareNames } from '../../i18n/formatters';
import { summariseContent } from '../../templates/describeTemplate';
import type { ScheduleFormControl } from './useScheduleForm';

type Props = { control: ScheduleFormControl; templates: Template[] };

const TemplateField = ({ control, templates }: Props) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'templateId' });
  const options = templates
    .map(template => ({
      value: template.id,
      label: template.name,
      description: summariseContent(template),
    }))
    .sort((first, second) => compareNames(first.label, second.label));

  return (
    <SelectField
      label={t('schedules.editor.template')}
      placeholder={t('schedules.editor.templatePlaceholder')}
      error={describeFieldError(fieldState.error?.message)}
      icon="clipboard-outline"
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

export default TemplateField;
