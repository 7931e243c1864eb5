import { isInvitationPending } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Field from '../../components/form/Field';
import FormTextField from '../../components/form/FormTextField';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import Notice from '../../components/Notice';
import type { MainScreenProps } from '../../types/navigation';
import AccessFields from '../components/AccessFields';
import PendingInvitation from '../components/PendingInvitation';
import UserActivationRow from '../components/UserActivationRow';
import { useUserForm } from '../useUserForm';

const UserEditorScreen = ({ route }: MainScreenProps<'UserEditor'>) => {
  const [user, setUser] = useState(route.params?.user);
  const { t } = useTranslation();
  const { control, submitProps } = useUserForm(user);

  return (
    <OnlineFormScreen
      {...submitProps}
      title={t(user ? 'users.editor.editTitle' : 'users.editor.inviteTitle')}
      subtitle={user?.displayName}
      submitLabel={t(user ? 'users.editor.save' : 'users.invitation.send')}
    >
      {user && isInvitationPending(user) && <PendingInvitation user={user} />}
      {user?.active === false && (
        <Notice
          tone="neutral"
          icon="power-outline"
          message={t('users.editor.deactivated')}
        />
      )}
      <FormTextField
        control={control}
        name="displayName"
        label={t('users.editor.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!user}
      />
      {user?.acceptedAt ? (
        <Field
          label={t('users.editor.email')}
          hint={t('users.editor.fixedEmailHint')}
        >
          <AppText selectable>{user.email}</AppText>
        </Field>
      ) : (
        <FormTextField
          control={control}
          name="email"
          label={t('users.editor.email')}
          icon="mail-outline"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <AccessFields control={control} />
      {user && <UserActivationRow user={user} onChange={setUser} />}
    </OnlineFormScreen>
  );
};

export default UserEditorScreen;
