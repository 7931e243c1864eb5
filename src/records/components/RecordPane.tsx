import { formatDate, getCheckName, getLocalDate } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { getCheckIcon } from '../../checks/checkIcons';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import PendingState from '../../components/states/PendingState';
import { joinDetails } from '../../i18n/formatters';
import { selectSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import { useNow } from '../../sync/useNow';
import { formatDay } from '../formatTimes';
import { selectEffectiveTemplate } from '../recordSelectors';
import { useRecordDetail } from '../useRecordDetail';
import AuditTrail from './AuditTrail';
import CorrectiveActions from './CorrectiveActions';
import OtherRecords from './OtherRecords';
import RecordActionBar from './RecordActionBar';
import RecordCard from './RecordCard';
import RecordMenu from './RecordMenu';
import RecordPhoto from './RecordPhoto';
import TrendCard from './TrendCard';

type Props = { recordId: string; onBack?: () => void };

/** Record detail, as a whole screen or as a list's detail pane. */
const RecordPane = ({ recordId, onBack }: Props) => {
  const { t } = useTranslation();
  const now = useNow();
  const { record, auditEntries, isOnlyOnDevice, error, refetch } =
    useRecordDetail(recordId, now);
  const template = useAppSelector(
    state => record && selectEffectiveTemplate(state, record),
  );
  const sites = useAppSelector(selectSites);
  const site = sites.find(({ id }) => id === record?.siteId);

  if (!record || !site) {
    return (
      <Screen>
        <ScreenHeader title={t('records.title')} onBack={onBack} />
        <ScreenScrollView>
          <PendingState
            error={error}
            offlineMessage={t('records.needsConnection')}
            rowCount={3}
            onRetry={refetch}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const { instance } = record;
  const { timezone } = site;
  const checkName = getCheckName(instance, template);

  return (
    <Screen>
      <ScreenHeader
        title={checkName}
        subtitle={
          sites.length > 1
            ? joinDetails(
                formatDate(instance.localDate, 'shortWithYear'),
                site.name,
              )
            : formatDay(instance.localDate, getLocalDate(now, timezone))
        }
        icon={getCheckIcon(template ?? null)}
        onBack={onBack}
        trailing={
          record.voidedAt === null &&
          !isOnlyOnDevice && (
            <RecordMenu
              record={record}
              checkName={checkName}
              timezone={timezone}
            />
          )
        }
      />
      <ScreenScrollView>
        <RecordCard record={record} instance={instance} timezone={timezone} />
        <OtherRecords record={record} timezone={timezone} />
        <CorrectiveActions record={record} site={site} now={now} />
        <RecordPhoto record={record} />
        {template && record.valueC !== null && (
          <TrendCard
            record={record}
            limits={template}
            timezone={timezone}
            now={now}
          />
        )}
        {!isOnlyOnDevice && (
          <AuditTrail
            entries={auditEntries}
            timezone={timezone}
            error={error}
            onRetry={refetch}
          />
        )}
      </ScreenScrollView>
      <RecordActionBar
        record={record}
        site={site}
        auditEntries={auditEntries}
      />
    </Screen>
  );
};

export default RecordPane;
