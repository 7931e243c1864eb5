import { REPORT_EMAIL_TIMES, REPORT_FREQUENCIES } from '@trivet/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/form/FormTextField';
import MultiSelectField from '../../components/form/MultiSelectField';
import RadioField from '../../components/form/RadioField';
import { describeFieldError } from '../../i18n/errorMessages';
import { toSiteOption } from '../../sites/siteOptions';
import { selectSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import type { RecipientFormControl } from '../useRecipientForm';

type Props = { control: RecipientFormControl };

const RecipientFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const frequency = useController({ control, name: 'frequency' });
  const siteIds = useController({ control, name: 'siteIds' });
  const siteOptions = useAppSelector(selectSites)
    .filter(({ id, active }) => active || siteIds.field.value.includes(id))
    .map(toSiteOption);

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('reports.editor.email')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <MultiSelectField
        label={t('reports.editor.sites')}
        placeholder={t('reports.editor.sitesPlaceholder')}
        hint={t('reports.editor.sitesHint')}
        error={describeFieldError(siteIds.fieldState.error?.message)}
        icon="school-outline"
        options={siteOptions}
        values={siteIds.field.value}
        onChange={siteIds.field.onChange}
      />
      <RadioField
        label={t('reports.editor.frequency')}
        options={REPORT_FREQUENCIES.map(value => ({
          value,
          label: t(`reports.frequencies.${value}.title`),
          description: t(`reports.frequencies.${value}.description`, {
            time: REPORT_EMAIL_TIMES[value],
          }),
        }))}
        value={frequency.field.value}
        onChange={frequency.field.onChange}
      />
    </>
  );
};

export default RecipientFields;
