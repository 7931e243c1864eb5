import type { ReportSubscription } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import {
  useDeleteSubscriptionMutation,
  useSendReportNowMutation,
} from '../../api/reportSubscriptionsApi';
import Stack from '../../components/layout/Stack';
import RequestRow from '../../components/RequestRow';
import { useMainNavigation } from '../../navigation/useMainNavigation';

type Props = { subscription: ReportSubscription };

const RecipientActions = ({
  subscription: { id, email, frequency },
}: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const [sendReportNow] = useSendReportNowMutation();
  const [deleteSubscription] = useDeleteSubscriptionMutation();

  const removeRecipient = async () => {
    await deleteSubscription(id).unwrap();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Stack>
      <RequestRow
        icon="paper-plane-outline"
        title={t('reports.editor.sendNow')}
        subtitle={t(`reports.editor.sendNowHints.${frequency}`)}
        successMessage={t('reports.editor.sent', { email })}
        sendRequest={() => sendReportNow(id).unwrap()}
      />
      <RequestRow
        icon="trash-outline"
        title={t('reports.removal.action')}
        confirmation={{
          title: t('reports.removal.title'),
          message: t('reports.removal.message', { email }),
          confirmLabel: t('reports.removal.confirm'),
        }}
        successMessage={t('reports.removal.done', { email })}
        sendRequest={removeRecipient}
      />
    </Stack>
  );
};

export default RecipientActions;
