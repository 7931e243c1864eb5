import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAcknowledgeAlertMutation } from '../../api/alertsApi';
import Button from '../../components/Button';
import {
  showErrorMessage,
  showSuccessMessage,
} from '../../components/feedback/flashMessages';
import { describeFailure } from '../../i18n/errorMessages';
import { spacing } from '../../theme';

type Props = { alertId: string };

const AcknowledgeButton = ({ alertId }: Props) => {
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
      variant="link"
      label={t('alerts.acknowledge')}
      // The card leaves the list once the list has been refetched.
      isLoading={isLoading || isSuccess}
      onPress={submitAcknowledgement}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { margin: -spacing.sm, marginLeft: 'auto' },
});

export default AcknowledgeButton;
