import type { User } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useResendInvitationMutation } from '../../api/usersApi';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import RequestRow from '../../components/RequestRow';

type Props = { user: User };

const PendingInvitation = ({ user: { id, email } }: Props) => {
  const { t } = useTranslation();
  const [resendInvitation] = useResendInvitationMutation();

  return (
    <Stack>
      <Notice
        tone="info"
        icon="mail-outline"
        message={t('users.invitation.pending')}
      />
      <RequestRow
        icon="paper-plane-outline"
        title={t('users.invitation.resend')}
        subtitle={email}
        successMessage={t('users.invitation.sent', { email })}
        sendRequest={() => resendInvitation(id).unwrap()}
      />
    </Stack>
  );
};

export default PendingInvitation;
