import { hasPermission, ROLES } from '@trivet/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../../components/form/Field';
import MultiSelectField from '../../components/form/MultiSelectField';
import OptionRow from '../../components/form/OptionRow';
import Stack from '../../components/layout/Stack';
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
      <Field
        label={t('users.editor.role')}
        error={describeFieldError(role.fieldState.error?.message)}
      >
        <Stack role="radiogroup">
          {ROLES.map(value => (
            <OptionRow
              key={value}
              label={t(`more.roles.${value}`)}
              description={t(`users.roleDescriptions.${value}`)}
              isSelected={value === role.field.value}
              onPress={() => role.field.onChange(value)}
            />
          ))}
        </Stack>
      </Field>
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
