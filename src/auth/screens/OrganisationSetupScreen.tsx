import { type SignUp, signUpSchema } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { toApiFailure } from '../../api/apiFailure';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { showErrorMessage } from '../../components/feedback/flashMessages';
import FormTextField from '../../components/form/FormTextField';
import { showSubmitFailure } from '../../components/form/showSubmitFailure';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Notice from '../../components/Notice';
import { useDiscardPrompt } from '../../navigation/useDiscardPrompt';
import { useAppDispatch } from '../../store/hooks';
import { colors } from '../../theme';
import type { SignInScreenProps } from '../../types/navigation';
import { requestSignInCode, signInWithCode } from '../sessionThunks';

const OrganisationSetupScreen = ({
  navigation,
  route,
}: SignInScreenProps<'OrganisationSetup'>) => {
  const { email, code } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(signUpSchema, {
    organisationName: '',
    displayName: '',
  });
  const { skipPrompt } = useDiscardPrompt(form.formState.isDirty);

  const createOrganisation = async (signUp: SignUp) => {
    try {
      await dispatch(signInWithCode({ email, code, signUp }));
    } catch (error) {
      if (toApiFailure(error).code !== 'invalid_code') {
        throw error;
      }
      await dispatch(requestSignInCode(email));
      showErrorMessage(t('auth.organisation.codeExpired'));
      skipPrompt();
      navigation.popTo('CodeEntry', { email, signUp });
    }
  };

  const submitForm = form.handleSubmit(signUp =>
    createOrganisation(signUp).catch(error => showSubmitFailure(error, form)),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('auth.signUpTitle')}
        onBack={navigation.goBack}
        isNarrow
      />
      <ScreenScrollView isNarrow>
        <AppText color={colors.secondaryText}>
          {t('auth.organisation.message', { email })}
        </AppText>
        <FormTextField
          control={form.control}
          name="organisationName"
          label={t('auth.organisation.name')}
          placeholder={t('auth.organisation.namePlaceholder')}
          icon="business-outline"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('displayName')}
        />
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('auth.organisation.displayName')}
          hint={t('auth.organisation.displayNameHint')}
          icon="person-outline"
          autoCapitalize="words"
          autoComplete="name"
        />
        <Notice
          tone="info"
          icon="information-circle-outline"
          message={t('auth.organisation.invitationHint')}
        />
      </ScreenScrollView>
      <ActionBar isNarrow>
        <Button
          label={t('auth.organisation.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </ActionBar>
    </Screen>
  );
};

export default OrganisationSetupScreen;
