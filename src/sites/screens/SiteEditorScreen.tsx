import { listTimezones } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/form/FormTextField';
import SelectField from '../../components/form/SelectField';
import { useFormField } from '../../components/form/useFormField';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import SectionTitle from '../../components/SectionTitle';
import type { MainScreenProps } from '../../types/navigation';
import MealServiceFields from '../components/MealServiceFields';
import SiteActivationRow from '../components/SiteActivationRow';
import { useSiteForm } from '../useSiteForm';

const TIMEZONE_OPTIONS = listTimezones().map(timezone => ({
  value: timezone,
  label: timezone.replaceAll('_', ' '),
}));

const SiteEditorScreen = ({ route }: MainScreenProps<'SiteEditor'>) => {
  const [site, setSite] = useState(route.params?.site);
  const { t } = useTranslation();
  const { control, submitProps } = useSiteForm(site);
  const timezone = useFormField(control, 'timezone');

  return (
    <OnlineFormScreen
      {...submitProps}
      title={t(site ? 'sites.editor.editTitle' : 'sites.editor.addTitle')}
      subtitle={site?.name}
      submitLabel={t(site ? 'sites.editor.save' : 'sites.editor.add')}
    >
      {site?.active === false && (
        <Notice
          tone="neutral"
          icon="power-outline"
          message={t('sites.editor.deactivated')}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('sites.editor.name')}
        placeholder={t('sites.editor.namePlaceholder')}
        icon="school-outline"
        autoCapitalize="words"
        autoFocus={!site}
      />
      <FormTextField
        control={control}
        name="externalId"
        label={t('sites.editor.reference')}
        hint={t('sites.editor.referenceHint')}
        icon="pricetag-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField
        {...timezone}
        label={t('sites.editor.timezone')}
        hint={t('sites.editor.timezoneHint')}
        icon="globe-outline"
        options={TIMEZONE_OPTIONS}
      />
      <Stack gap="xs">
        <SectionTitle title={t('sites.services.title')} />
        <MealServiceFields control={control} />
      </Stack>
      {site && <SiteActivationRow site={site} onChange={setSite} />}
    </OnlineFormScreen>
  );
};

export default SiteEditorScreen;
