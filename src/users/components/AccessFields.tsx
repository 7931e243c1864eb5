import { hasPermission, ROLES } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import RadioField from '../../components/form/RadioField';
import { useFormField } from '../../components/form/useFormField';
import SitesField from '../../sites/components/SitesField';
import { selectSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import type { UserFormControl } from '../useUserForm';

type Props = { control: UserFormControl };

/** A user's role and, unless the role reaches every site, their sites. */
const AccessFields = ({ control }: Props) => {
  const { t } = useTranslation();
  const role = useFormField(control, 'role');
  const siteIds = useFormField(control, 'siteIds');
  const sites = useAppSelector(selectSites).filter(
    site => site.active || siteIds.value?.includes(site.id),
  );
  const needsSites = !hasPermission({ role: role.value }, 'accessAllSites');

  return (
    <>
      <RadioField
        {...role}
        label={t('users.editor.role')}
        options={ROLES.map(value => ({
          value,
          label: t(`more.roles.${value}`),
          description: t(`users.roleDescriptions.${value}`),
        }))}
      />
      {needsSites && sites.length > 0 && (
        <SitesField
          {...siteIds}
          label={t('users.editor.sites')}
          placeholder={t('users.editor.sitesPlaceholder')}
          hint={t('users.editor.sitesHint')}
          sites={sites}
        />
      )}
    </>
  );
};

export default AccessFields;
