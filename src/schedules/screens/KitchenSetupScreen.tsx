import type { KitchenProfile } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ActionBar from '../../components/layout/ActionBar';
import FormScrollView from '../../components/layout/FormScrollView';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { joinDetails } from '../../i18n/formatters';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import { useUnsavedChanges } from '../../navigation/useUnsavedChanges';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import type { MainScreenProps } from '../../types/navigation';
import KitchenFields from '../setup/KitchenFields';
import { RECOMMENDED_KEYS } from '../setup/proposals';
import ProposalStep from '../setup/ProposalStep';
import { useKitchenForm } from '../setup/useKitchenForm';

const KitchenSetupScreen = ({
  navigation,
  route,
}: MainScreenProps<'KitchenSetup'>) => {
  const { t } = useTranslation();
  const { site } = route.params;
  const form = useKitchenForm(site);
  // Set during the second step.
  const [profile, setProfile] = useState<KitchenProfile>();
  const [selectedKeys, setSelectedKeys] = useState(RECOMMENDED_KEYS);
  const { finishEditing } = useUnsavedChanges(form.formState.isDirty);

  const showFirstStep = () => setProfile(undefined);
  useHardwareBack(profile !== undefined, showFirstStep);

  return (
    <Screen>
      <ScreenHeader
        title={t('schedules.setup.title')}
        subtitle={joinDetails(
          t('schedules.setup.step', { step: profile ? 2 : 1 }),
          site.name,
        )}
        onBack={profile ? showFirstStep : navigation.goBack}
      />
      {profile ? (
        <ProposalStep
          site={site}
          profile={profile}
          selectedKeys={selectedKeys}
          onSelectionChange={setSelectedKeys}
          onCreated={() => finishEditing(navigation.goBack)}
        />
      ) : (
        <>
          <FormScrollView submitCount={form.formState.submitCount}>
            <ConnectionNotice />
            <KitchenFields control={form.control} />
          </FormScrollView>
          <ActionBar>
            <Button
              label={t('schedules.setup.review')}
              trailingIcon="arrow-forward"
              onPress={form.handleSubmit(values => setProfile(values))}
            />
          </ActionBar>
        </>
      )}
    </Screen>
  );
};

export default KitchenSetupScreen;
