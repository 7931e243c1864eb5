import { pickChangedFields, type User, userInputSchema } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useInviteUserMutation, useUpdateUserMutation } from '../api/usersApi';
import { useSchemaForm } from '../components/form/useSchemaForm';
import { useSaveAndClose } from '../navigation/useSaveAndClose';
import { selectActiveSites } from '../sites/siteSelectors';
import { useAppSelector } from '../store/hooks';

const userFormSchema = userInputSchema.omit({ active: true });

export type UserFormControl = ReturnType<typeof useUserForm>['control'];

/** Edits `user`, or invites one when it is undefined. */
export function useUserForm(user: User | undefined) {
  const { t } = useTranslation();
  const [inviteUser] = useInviteUserMutation();
  const [updateUser] = useUpdateUserMutation();
  const sites = useAppSelector(selectActiveSites);
  const defaultSiteIds = sites.length === 1 ? sites.map(({ id }) => id) : [];
  const form = useSchemaForm(userFormSchema, {
    displayName: user?.displayName ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'staff',
    siteIds: user?.siteIds ?? defaultSiteIds,
  });

  const submitProps = useSaveAndClose(form, async input => {
    if (user) {
      const changedFields = pickChangedFields(user, input);
      await updateUser({ id: user.id, ...changedFields }).unwrap();
      return t('users.editor.saved', { name: input.displayName });
    }
    await inviteUser(input).unwrap();
    return t('users.invitation.sent', { email: input.email });
  });

  return { control: form.control, submitProps };
}
