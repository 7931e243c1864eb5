import {
  type Invitation,
  invitationsSchema,
  SIGN_IN_CODE_LENGTH,
} from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiFailure } from '../../api/apiFailure';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FieldError from '../../components/form/FieldError';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Stack from '../../components/layout/Stack';
import OptionSheet from '../../components/sheets/OptionSheet';
import { describeFailure } from '../../i18n/errorMessages';
import { useAppDispatch } from '../../store/hooks';
import { colors } from '../../theme';
import type { SignInScreenProps } from '../../types/navigation';
import CodeInput from '../components/CodeInput';
import ResendCodeButton from '../components/ResendCodeButton';
import { signInWithCode } from '../sessionThunks';

const CodeEntryScreen = ({
  navigation,
  route,
}: SignInScreenProps<'CodeEntry'>) => {
  const { email, signUp } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const [invitations, setInvitations] = useState<Invitation[]>([]);

  const verifyCode = async (enteredCode: string, orgId?: string) => {
    setErrorMessage(undefined);
    setIsVerifying(true);
    try {
      await dispatch(
        signInWithCode({ email, code: enteredCode, signUp, orgId }),
      );
    } catch (error) {
      setIsVerifying(false);
      const failure = toApiFailure(error);
      if (failure.code === 'account_not_found') {
        setCode('');
        navigation.navigate('OrganisationSetup', { email, code: enteredCode });
      } else if (failure.code === 'multiple_invitations') {
        setInvitations(invitationsSchema.parse(failure.details.invitations));
      } else {
        setCode(failure.code === 'invalid_code' ? '' : enteredCode);
        setErrorMessage(describeFailure(failure));
      }
    }
  };

  const changeCode = (nextCode: string) => {
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && !isVerifying) {
      verifyCode(nextCode);
    }
  };

  return (
    <Screen backgroundColor={colors.surface}>
      <ScreenHeader
        title={t('auth.code.title')}
        onBack={navigation.goBack}
        isNarrow
      />
      <ScreenScrollView isNarrow>
        <Stack gap="xs">
          <AppText color={colors.secondaryText}>
            {t('auth.code.message')}
          </AppText>
          <AppText variant="subtitle">{email}</AppText>
        </Stack>
        <CodeInput
          code={code}
          hasError={errorMessage !== undefined}
          onChange={changeCode}
        />
        <FieldError message={errorMessage} />
        <AppText variant="detail" color={colors.secondaryText}>
          {t('auth.code.validity')}
        </AppText>
        <Button
          label={t('auth.code.submit')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isVerifying}
          onPress={() => verifyCode(code)}
        />
        <ResendCodeButton email={email} />
      </ScreenScrollView>
      {invitations.length > 0 && (
        <OptionSheet
          title={t('auth.code.chooseOrganisation')}
          options={invitations.map(({ orgId, organisationName }) => ({
            value: orgId,
            label: organisationName,
          }))}
          value={undefined}
          onChange={orgId => verifyCode(code, orgId)}
          onClose={() => setInvitations([])}
        />
      )}
    </Screen>
  );
};

export default CodeEntryScreen;
