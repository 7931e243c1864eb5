import { hasPermission, ROLES } from '@trivet/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import MultiSelectField from '../../components/form/MultiSelectField';
import RadioField from '../../components/form/RadioField';
import { describeFieldError } from '../../i18n/errorMessages';
import { toSiteOption } from '../../sites/siteOptions';
import { selectSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import type { UserFormControl } from '../useUserForm';

type Props = { control: UserFormControl };

/** A user's role and, unless the role reaches every site, their sites. */
const AccessFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const role = useController({ control, name: 'role' });
  const siteIds = useController({ control, name: 'siteIds' });
  const selectedIds = siteIds.field.value ?? [];
  const sites = useAppSelector(selectSites).filter(
    site => site.active || selectedIds.includes(site.id),
  );
  const needsSites = !hasPermission(
    { role: role.field.value },
    'accessAllSites',
  );

  return (
    <>
      <RadioField
        label={t('users.editor.role')}
        error={describeFieldError(role.fieldState.error?.message)}
        options={ROLES.map(value => ({
          value,
          label: t(`more.roles.${value}`),
          description: t(`users.roleDescriptions.${value}`),
        }))}
        value={role.field.value}
        onChange={role.field.onChange}
      />
      {needsSites && sites.length > 0 && (
        <MultiSelectField
          label={t('users.editor.sites')}
          placeholder={t('users.editor.sitesPlaceholder')}
          hint={t('users.editor.sitesHint')}
          error={describeFieldError(siteIds.fieldState.error?.message)}
          icon="school-outline"
          options={sites.map(toSiteOption)}
          values={selectedIds}
          onChange={siteIds.field.onChange}
        />
      )}
    </>
  );
};

export default AccessFields;
