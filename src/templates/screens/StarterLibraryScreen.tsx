import {
  findStarterTemplate,
  STARTER_KEYS,
  type StarterKey,
  STARTERS,
  TEMPLATE_TYPES,
  toggleItem,
} from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddStarterTemplatesMutation } from '../../api/templatesApi';
import Button from '../../components/Button';
import {
  showErrorMessage,
  showSuccessMessage,
} from '../../components/feedback/flashMessages';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import SectionTitle from '../../components/SectionTitle';
import { describeFailure } from '../../i18n/errorMessages';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import type { MainScreenProps } from '../../types/navigation';
import StarterRow from '../components/StarterRow';
import { useTemplates } from '../useTemplates';

const StarterLibraryScreen = ({
  navigation,
}: MainScreenProps<'StarterLibrary'>) => {
  const { t } = useTranslation();
  const { templates } = useTemplates();
  const [addStarterTemplates, { isLoading }] = useAddStarterTemplatesMutation();
  const [selectedKeys, setSelectedKeys] = useState<StarterKey[]>([]);
  const count = selectedKeys.length;

  const addSelectedStarters = async () => {
    try {
      await addStarterTemplates(selectedKeys).unwrap();
      showSuccessMessage(t('templates.library.done', { count }));
      navigation.goBack();
    } catch (error) {
      showErrorMessage(describeFailure(error));
    }
  };

  const renderStarter = (key: StarterKey) => {
    const template = findStarterTemplate(templates, key);
    return (
      <StarterRow
        key={key}
        starterKey={key}
        unavailableReason={template && t('templates.library.added')}
        isSelected={selectedKeys.includes(key)}
        onPress={() => setSelectedKeys(toggleItem(selectedKeys, key))}
      />
    );
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('templates.library.title')}
        subtitle={t('templates.library.subtitle')}
        onBack={navigation.goBack}
      />
      <ScreenScrollView>
        <ConnectionNotice />
        <Notice
          tone="info"
          icon="information-circle-outline"
          message={t('templates.library.disclaimer')}
        />
        {TEMPLATE_TYPES.map(type => (
          <Stack key={type}>
            <SectionTitle title={t(`checks.types.${type}`)} />
            {STARTER_KEYS.filter(
              key => STARTERS[key].content.type === type,
            ).map(renderStarter)}
          </Stack>
        ))}
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('templates.library.add', { count })}
          isDisabled={count === 0}
          isLoading={isLoading}
          onPress={addSelectedStarters}
        />
      </ActionBar>
    </Screen>
  );
};

export default StarterLibraryScreen;
