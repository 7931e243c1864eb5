import {
  type ClosureGroup,
  closureGroupSchema,
  listClosureWarnings,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import {
  useCreateClosuresMutation,
  useDeleteClosureGroupMutation,
  useUpdateClosureGroupMutation,
} from '../../api/siteClosuresApi';
import { useFormField } from '../../components/form/useFormField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import Notice from '../../components/Notice';
import RequestRow from '../../components/RequestRow';
import { summariseNames } from '../../i18n/formatters';
import { useSaveAndClose } from '../../navigation/useSaveAndClose';
import SitesField from '../../sites/components/SitesField';
import { selectSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import { useToday } from '../../sync/useToday';
import type { MainScreenProps } from '../../types/navigation';
import PeriodFields from '../components/PeriodFields';

const ClosureEditorScreen = ({ route }: MainScreenProps<'ClosureEditor'>) => {
  const { t } = useTranslation();
  const { group, siteId } = route.params;
  const today = useToday();
  const sites = useAppSelector(selectSites).filter(site =>
    group ? group.siteIds.includes(site.id) : site.active,
  );
  const [createClosures] = useCreateClosuresMutation();
  const [updateGroup] = useUpdateClosureGroupMutation();
  const [deleteGroup] = useDeleteClosureGroupMutation();

  const defaultSites = group || sites.length === 1 ? sites : [];
  const form = useSchemaForm(closureGroupSchema, {
    ...(group ?? { name: '', startDate: today, endDate: today }),
    siteIds: siteId ? [siteId] : defaultSites.map(site => site.id),
  });
  const siteIds = useFormField(form.control, 'siteIds');
  const siteNames = sites
    .filter(site => siteIds.value.includes(site.id))
    .map(site => site.name);

  const { closeScreen, ...submitProps } = useSaveAndClose(
    form,
    async ({ siteIds: selectedIds, ...period }) => {
      const request = group
        ? updateGroup({ group: { ...group, siteIds: selectedIds }, period })
        : createClosures({ siteIds: selectedIds, siteClosures: [period] });
      await request.unwrap();
      return t('closures.saved', { name: period.name });
    },
  );

  const removeGroup = async (storedGroup: ClosureGroup) => {
    await deleteGroup({ ...storedGroup, siteIds: siteIds.value }).unwrap();
    closeScreen();
  };

  return (
    <OnlineFormScreen
      {...submitProps}
      title={group?.name ?? t('closures.add')}
      submitLabel={t('closures.save')}
    >
      <PeriodFields control={form.control} />
      {listClosureWarnings(form.watch(), group, today).map(warning => (
        <Notice
          key={warning}
          tone="warning"
          icon="warning-outline"
          message={t(`closures.warnings.${warning}`)}
        />
      ))}
      <SitesField
        {...siteIds}
        sites={sites}
        hint={
          group && sites.length > 1 ? t('closures.editedSitesHint') : undefined
        }
      />
      {group && siteNames.length > 0 && (
        <RequestRow
          icon="trash-outline"
          title={t('closures.remove')}
          confirmation={{
            title: t('closures.removeTitle', { name: group.name }),
            message: t('closures.removeMessage', {
              sites: summariseNames(siteNames),
            }),
            confirmLabel: t('closures.removeConfirm'),
          }}
          successMessage={t('closures.removed', { name: group.name })}
          sendRequest={() => removeGroup(group)}
        />
      )}
    </OnlineFormScreen>
  );
};

export default ClosureEditorScreen;
