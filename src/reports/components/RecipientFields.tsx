import { REPORT_EMAIL_TIMES, REPORT_FREQUENCIES } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/form/FormTextField';
import RadioField from '../../components/form/RadioField';
import { useFormField } from '../../components/form/useFormField';
import SitesField from '../../sites/components/SitesField';
import { selectSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import type { RecipientFormControl } from '../useRecipientForm';

type Props = { control: RecipientFormControl };

const RecipientFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const frequency = useFormField(control, 'frequency');
  const siteIds = useFormField(control, 'siteIds');
  const sites = useAppSelector(selectSites).filter(
    ({ id, active }) => active || siteIds.value.includes(id),
  );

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
      <SitesField
        {...siteIds}
        sites={sites}
        hint={t('reports.editor.sitesHint')}
      />
      <RadioField
        {...frequency}
        label={t('reports.editor.frequency')}
        options={REPORT_FREQUENCIES.map(value => ({
          value,
          label: t(`reports.frequencies.${value}.title`),
          description: t(`reports.frequencies.${value}.description`, {
            time: REPORT_EMAIL_TIMES[value],
          }),
        }))}
      />
    </>
  );
};

export default RecipientFields;
