import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcknowledgeAlertMutation } from '../../api/alertsApi';
import Button from '../../components/Button';
import {
  showErrorMessage,
  showSuccessMessage,
} from '../../components/feedback/flashMessages';
import { describeFailure } from '../../i18n/errorMessages';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  alertId: string;
};

const AcknowledgeButton = ({ alertId, ...buttonProps }: Props) => {
  const { t } = useTranslation();
  const [acknowledgeAlert, { isLoading, isSuccess }] =
    useAcknowledgeAlertMutation();

  const submitAcknowledgement = async () => {
    try {
      const { ackByName } = await acknowledgeAlert(alertId).unwrap();
      showSuccessMessage(t('alerts.acknowledgedBy', { name: ackByName ?? '' }));
    } catch (error) {
      showErrorMessage(describeFailure(error));
    }
  };

  return (
    <Button
      {...buttonProps}
      // The button is removed once the refetched data shows the alert as closed.
      isLoading={isLoading || isSuccess}
      onPress={submitAcknowledgement}
    />
  );
};

export default AcknowledgeButton;
