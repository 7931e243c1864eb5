import { useIsFocused } from '@react-navigation/native';
import { buildAdhocInstance } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import Button from '../../components/Button';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import ActionBar from '../../components/layout/ActionBar';
import FormScrollView from '../../components/layout/FormScrollView';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { useDiscardPrompt } from '../../navigation/useDiscardPrompt';
import { useAppDispatch } from '../../store/hooks';
import { getAppTime } from '../../sync/correctedTime';
import type { MainScreenProps } from '../../types/navigation';
import { adhocFormSchema, listCustomItems } from '../adhocForm';
import CustomCheckFields from '../components/CustomCheckFields';
import SuggestedTextField from '../components/SuggestedTextField';

/** The second step of an ad-hoc check: why and where, and a custom check's name and items. */
const AdhocDetailsScreen = ({
  navigation,
  route,
}: MainScreenProps<'AdhocDetails'>) => {
  const { t } = useTranslation();
  const { site, template } = route.params;
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { control, formState, handleSubmit } = useSchemaForm(adhocFormSchema, {
    name: template?.name ?? '',
    items: template ? [] : [{ text: '' }],
    adhocReason: '',
    location: '',
  });
  const { isDirty, submitCount } = formState;
  // The screen stays beneath the record form, whose save removes both without a prompt.
  const { skipPrompt } = useDiscardPrompt(isDirty && isFocused);

  const openRecordForm = handleSubmit(values => {
    const instance = buildAdhocInstance(
      {
        ...values,
        id: generateUuid(),
        siteId: site.id,
        templateId: template?.id ?? null,
        templateVersion: template?.version ?? null,
        name: template ? null : values.name,
        unitLabel: null,
        dueAt: dispatch(getAppTime()),
      },
      site.timezone,
    );
    const customItems = template ? undefined : listCustomItems(values);

    Keyboard.dismiss();
    // Back from a running cooling timer leads to Today, where the batch is listed.
    if (template?.type === 'cooling') {
      skipPrompt();
      navigation.popToTop();
    }
    navigation.navigate('RecordCheck', { instance, site, customItems });
  });

  return (
    <Screen>
      <ScreenHeader
        title={template?.name ?? t('adhoc.custom.title')}
        subtitle={t('adhoc.title')}
        onBack={navigation.goBack}
      />
      <FormScrollView submitCount={submitCount}>
        {!template && <CustomCheckFields control={control} />}
        <SuggestedTextField control={control} name="adhocReason" />
        <SuggestedTextField control={control} name="location" />
      </FormScrollView>
      <ActionBar>
        <Button
          label={t('adhoc.start')}
          trailingIcon="arrow-forward"
          onPress={openRecordForm}
        />
      </ActionBar>
    </Screen>
  );
};

export default AdhocDetailsScreen;
