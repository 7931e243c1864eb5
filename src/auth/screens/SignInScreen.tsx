import { codeRequestSchema } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FieldError from '../../components/form/FieldError';
import FormTextField from '../../components/form/FormTextField';
import { showSubmitFailure } from '../../components/form/showSubmitFailure';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import Stack from '../../components/layout/Stack';
import { useAppDispatch } from '../../store/hooks';
import { colors, commonStyles, spacing } from '../../theme';
import type { SignInScreenProps } from '../../types/navigation';
import SignedOutNotices from '../components/SignedOutNotices';
import SignInLayout from '../components/SignInLayout';
import { requestSignInCode } from '../sessionThunks';
import { useSsoSignIn } from '../useSsoSignIn';

const SignInScreen = ({ navigation }: SignInScreenProps<'SignIn'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(codeRequestSchema, { email: '' });
  const sso = useSsoSignIn();
  // Changes only the wording: after the code, the server decides whether the address has an account.
  const [isSignUp, setIsSignUp] = useState(false);

  const submitEmail = form.handleSubmit(async ({ email }) => {
    try {
      await dispatch(requestSignInCode(email));
      navigation.navigate('CodeEntry', { email });
    } catch (error) {
      showSubmitFailure(error, form);
    }
  });

  return (
    <SignInLayout>
      <Stack gap="xs" style={styles.heading}>
        <AppText variant="headline" role="heading">
          {t(isSignUp ? 'auth.signUpTitle' : 'auth.signInTitle')}
        </AppText>
        <AppText color={colors.secondaryText}>
          {t(isSignUp ? 'auth.signUpMessage' : 'auth.signInMessage')}
        </AppText>
      </Stack>
      <SignedOutNotices />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <Button
        label={t('auth.sendCode')}
        trailingIcon="arrow-forward"
        isLoading={form.formState.isSubmitting}
        onPress={submitEmail}
      />
      {!isSignUp && (
        <>
          <Button
            variant="secondary"
            icon="key-outline"
            label={t('auth.useSso')}
            isLoading={sso.isSigningIn}
            onPress={form.handleSubmit(({ email }) => sso.startSignIn(email))}
          />
          <FieldError message={sso.errorMessage} />
        </>
      )}
      <View style={[commonStyles.wrappingRow, styles.footer]}>
        <AppText color={colors.secondaryText}>
          {t(isSignUp ? 'auth.existingUser' : 'auth.newUser')}
        </AppText>
        <Button
          variant="link"
          label={t(isSignUp ? 'auth.signInTitle' : 'auth.signUpTitle')}
          onPress={() => setIsSignUp(!isSignUp)}
        />
      </View>
    </SignInLayout>
  );
};

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  footer: { justifyContent: 'center', gap: 0, marginHorizontal: -spacing.lg },
});

export default SignInScreen;
