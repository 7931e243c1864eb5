import type { User } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useUpdateUserMutation } from '../../api/usersApi';
import { useCurrentUser } from '../../auth/useCurrentUser';
import RequestRow from '../../components/RequestRow';

type Props = {
  user: User;
  onChange: (user: User) => void;
};

const UserActivationRow = ({ user, onChange }: Props) => {
  const { t } = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  const { id, displayName: name } = user;
  const isCurrentUser = useCurrentUser().id === id;

  const setActive = async (active: boolean) => {
    const { acceptedAt } = await updateUser({ id, active }).unwrap();
    onChange({ ...user, active, acceptedAt });
  };

  return user.active ? (
    <RequestRow
      icon="person-remove-outline"
      title={t('users.deactivation.action')}
      confirmation={{
        title: t('users.deactivation.title', { name }),
        message: t(
          isCurrentUser
            ? 'users.deactivation.ownMessage'
            : 'users.deactivation.message',
        ),
        confirmLabel: t('users.deactivation.confirm'),
      }}
      successMessage={t('users.deactivation.done', { name })}
      sendRequest={() => setActive(false)}
    />
  ) : (
    <RequestRow
      icon="person-add-outline"
      title={t('users.reactivation.action')}
      subtitle={t('users.reactivation.hint')}
      successMessage={t('users.reactivation.done', { name })}
      sendRequest={() => setActive(true)}
    />
  );
};

export default UserActivationRow;
