import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {
  showErrorMessage,
  showSuccessMessage,
} from '../../components/feedback/flashMessages';
import { describeFailure } from '../../i18n/errorMessages';
import { useAppDispatch } from '../../store/hooks';
import { colors, spacing } from '../../theme';
import { requestSignInCode } from '../sessionThunks';

const RESEND_DELAY_SECONDS = 30;

type Props = { email: string };

const ResendCodeButton = ({ email }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const interval = setInterval(
      () => setRemainingSeconds(seconds => Math.max(seconds - 1, 0)),
      1000,
    );
    return () => clearInterval(interval);
  }, []);

  const resendCode = async () => {
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    try {
      await dispatch(requestSignInCode(email));
      showSuccessMessage(t('auth.code.resent'));
    } catch (error) {
      setRemainingSeconds(0);
      showErrorMessage(describeFailure(error));
    }
  };

  return remainingSeconds > 0 ? (
    <AppText color={colors.secondaryText} style={styles.countdown}>
      {t('auth.code.resendCountdown', { seconds: remainingSeconds })}
    </AppText>
  ) : (
    <Button variant="link" label={t('auth.code.resend')} onPress={resendCode} />
  );
};

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, textAlign: 'center' },
});

export default ResendCodeButton;
