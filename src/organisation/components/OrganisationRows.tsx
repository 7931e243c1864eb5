import { nameSchema, type OrganisationSettings } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateOrganisationMutation } from '../../api/organisationApi';
import AppText from '../../components/AppText';
import Stack from '../../components/layout/Stack';
import MenuRow from '../../components/MenuRow';
import RequestRow from '../../components/RequestRow';
import SectionTitle from '../../components/SectionTitle';
import TextEntrySheet from '../../components/sheets/TextEntrySheet';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import { colors } from '../../theme';

type Props = { organisation: OrganisationSettings };

const OrganisationRows = ({ organisation }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { sso } = organisation;

  return (
    <>
      <ConnectionNotice />
      <Stack>
        <SectionTitle title={t('organisation.nameSection')} />
        <MenuRow
          icon="business-outline"
          title={organisation.name}
          subtitle={t('organisation.nameHint')}
          onPress={() => setIsRenaming(true)}
        />
      </Stack>
      <Stack>
        <SectionTitle title={t('organisation.signInSection')} />
        <MenuRow
          icon="key-outline"
          title={t('organisation.sso.title')}
          subtitle={t(
            sso
              ? `organisation.sso.${sso.provider}.name`
              : 'organisation.sso.offHint',
          )}
          badge={
            sso
              ? {
                  tone: 'pass',
                  icon: 'checkmark-circle',
                  label: t('organisation.sso.on'),
                }
              : { tone: 'neutral', label: t('organisation.sso.off') }
          }
          onPress={() => navigation.navigate('SsoEditor', { organisation })}
        />
        <AppText variant="detail" color={colors.secondaryText}>
          {t('organisation.signInHint')}
        </AppText>
      </Stack>
      {sso && (
        <RequestRow
          icon="power-outline"
          title={t('organisation.sso.removal.action')}
          confirmation={{
            title: t('organisation.sso.removal.title'),
            message: t('organisation.sso.removal.message'),
            confirmLabel: t('organisation.sso.removal.confirm'),
          }}
          successMessage={t('organisation.sso.removal.done')}
          sendRequest={() => updateOrganisation({ sso: null }).unwrap()}
        />
      )}
      {isRenaming && (
        <TextEntrySheet
          title={t('organisation.rename')}
          label={t('auth.organisation.name')}
          schema={nameSchema}
          initialText={organisation.name}
          submitLabel={t('organisation.saveName')}
          onSubmit={name => updateOrganisation({ name }).unwrap()}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
};

export default OrganisationRows;
