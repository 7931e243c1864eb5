import { useTranslation } from 'react-i18next';
import SwitchRow from '../../components/form/SwitchRow';
import { useFormField } from '../../components/form/useFormField';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import Notice from '../../components/Notice';
import type { MainScreenProps } from '../../types/navigation';
import RecipientActions from '../components/RecipientActions';
import RecipientFields from '../components/RecipientFields';
import { useRecipientForm } from '../useRecipientForm';
import { useSiteNames } from '../useSiteNames';

const RecipientEditorScreen = ({
  route,
}: MainScreenProps<'RecipientEditor'>) => {
  const subscription = route.params?.subscription;
  const { t } = useTranslation();
  const { control, isDirty, submitProps } = useRecipientForm(subscription);
  const active = useFormField(control, 'active');
  const omittedNames = useSiteNames(subscription?.omittedSiteIds ?? []);

  return (
    <OnlineFormScreen
      {...submitProps}
      title={t(
        subscription ? 'reports.editor.editTitle' : 'reports.recipients.add',
      )}
      submitLabel={t(
        subscription ? 'reports.editor.save' : 'reports.editor.add',
      )}
    >
      {subscription?.unsubscribedAt ? (
        <Notice
          tone="neutral"
          icon="pause-outline"
          message={t('reports.editor.unsubscribed')}
        />
      ) : null}
      {omittedNames ? (
        <Notice
          tone="warning"
          icon="warning-outline"
          message={t('reports.editor.omittedSites', { names: omittedNames })}
        />
      ) : null}
      <RecipientFields control={control} />
      {subscription && (
        <SwitchRow
          label={t('reports.editor.active')}
          description={t('reports.editor.activeHint')}
          value={active.value === true}
          onChange={active.onChange}
        />
      )}
      {/* These act on the saved recipient, so unsaved changes hide them. */}
      {subscription && !isDirty && (
        <RecipientActions subscription={subscription} />
      )}
    </OnlineFormScreen>
  );
};

export default RecipientEditorScreen;
