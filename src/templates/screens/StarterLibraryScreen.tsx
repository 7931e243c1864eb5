import {
  findStarterTemplate,
  STARTER_KEYS,
  type StarterKey,
  STARTERS,
  starterSelectionSchema,
  TEMPLATE_TYPES,
  toggleItem,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useAddStarterTemplatesMutation } from '../../api/templatesApi';
import { useFormField } from '../../components/form/useFormField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import SectionTitle from '../../components/SectionTitle';
import { useSaveAndClose } from '../../navigation/useSaveAndClose';
import StarterRow from '../components/StarterRow';
import { useTemplates } from '../useTemplates';

const StarterLibraryScreen = () => {
  const { t } = useTranslation();
  const { templates } = useTemplates();
  const [addStarterTemplates] = useAddStarterTemplatesMutation();
  const form = useSchemaForm(starterSelectionSchema, { starterKeys: [] });
  const selection = useFormField(form.control, 'starterKeys');
  const count = selection.value.length;

  const submitProps = useSaveAndClose(form, async ({ starterKeys }) => {
    await addStarterTemplates(starterKeys).unwrap();
    return t('templates.library.done', { count });
  });

  const renderStarter = (key: StarterKey) => {
    const template = findStarterTemplate(templates, key);
    return (
      <StarterRow
        key={key}
        starterKey={key}
        unavailableReason={template && t('templates.library.added')}
        isSelected={selection.value.includes(key)}
        onPress={() => selection.onChange(toggleItem(selection.value, key))}
      />
    );
  };

  return (
    <OnlineFormScreen
      {...submitProps}
      title={t('templates.library.title')}
      subtitle={t('templates.library.subtitle')}
      submitLabel={t('templates.library.add', { count })}
      isSubmitDisabled={count === 0}
    >
      <Notice
        tone="info"
        icon="information-circle-outline"
        message={t('templates.library.disclaimer')}
      />
      {TEMPLATE_TYPES.map(type => (
        <Stack key={type}>
          <SectionTitle title={t(`checks.types.${type}`)} />
          {STARTER_KEYS.filter(key => STARTERS[key].content.type === type).map(
            renderStarter,
          )}
        </Stack>
      ))}
    </OnlineFormScreen>
  );
};

export default StarterLibraryScreen;
