import {
  SSO_PROVIDERS,
  SSO_TENANT_FIELDS,
  ssoInputSchema,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUpdateOrganisationMutation } from '../../api/organisationApi';
import ChoiceField from '../../components/form/ChoiceField';
import FormTextField from '../../components/form/FormTextField';
import { useFormField } from '../../components/form/useFormField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import Notice from '../../components/Notice';
import { useSaveAndClose } from '../../navigation/useSaveAndClose';
import type { MainScreenProps } from '../../types/navigation';
import RedirectUriCard from '../components/RedirectUriCard';

/** Nested as in the request, so that the server's field errors match these fields. */
const ssoFormSchema = z.object({ sso: ssoInputSchema });

const EMPTY_FIELDS = {
  provider: 'entra',
  tenantId: '',
  hostedDomain: '',
  issuer: '',
  clientId: '',
  clientSecret: '',
} as const;

const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

const SsoEditorScreen = ({ route }: MainScreenProps<'SsoEditor'>) => {
  const { name, sso, ssoCallbackUrl } = route.params.organisation;
  const { t } = useTranslation();
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const form = useSchemaForm(ssoFormSchema, {
    sso: { ...EMPTY_FIELDS, ...sso },
  });
  const { control } = form;
  const providerField = useFormField(control, 'sso.provider');
  const provider = providerField.value;

  const submitProps = useSaveAndClose(form, async input => {
    await updateOrganisation(input).unwrap();
    return t('organisation.sso.saved');
  });

  return (
    <OnlineFormScreen
      {...submitProps}
      title={t('organisation.sso.title')}
      subtitle={name}
      submitLabel={t(sso ? 'organisation.sso.save' : 'organisation.sso.turnOn')}
    >
      <ChoiceField
        {...providerField}
        label={t('organisation.sso.provider')}
        options={SSO_PROVIDERS.map(value => ({
          value,
          label: t(`organisation.sso.${value}.shortName`),
        }))}
      />
      {provider === 'google' && (
        <Notice
          tone="info"
          icon="information-circle-outline"
          message={t('organisation.sso.google.platformNotice')}
        />
      )}
      <RedirectUriCard provider={provider} callbackUrl={ssoCallbackUrl} />
      <FormTextField
        key={provider}
        {...VERBATIM_INPUT}
        control={control}
        name={`sso.${SSO_TENANT_FIELDS[provider]}`}
        label={t(`organisation.sso.${provider}.tenant`)}
        placeholder={t(`organisation.sso.${provider}.tenantPlaceholder`)}
        inputMode="url"
      />
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="sso.clientId"
        label={t('organisation.sso.clientId')}
      />
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="sso.clientSecret"
        label={t('organisation.sso.clientSecret')}
        hint={t(
          sso
            ? 'organisation.sso.savedSecretHint'
            : 'organisation.sso.newSecretHint',
        )}
        secureTextEntry
      />
    </OnlineFormScreen>
  );
};

export default SsoEditorScreen;
