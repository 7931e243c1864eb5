import type { Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { buildCheck, findOutcomeRecord } from '../../checks/Check';
import CheckRow from '../../checks/CheckRow';
import { openCheckScreen } from '../../checks/useCheckSelection';
import Stack from '../../components/layout/Stack';
import SectionTitle from '../../components/SectionTitle';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectTemplateVersions } from '../../sync/cache/cacheSelectors';
import { formatTimeOnDate } from '../formatTimes';
import { type LinkedRecord, selectEffectiveTemplate } from '../recordSelectors';
import CorrectiveActionCard from './CorrectiveActionCard';

type Props = { record: LinkedRecord; site: Site; now: string };

/** The record's corrective actions and its linked re-check. */
const CorrectiveActions = ({ record, site, now }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const versions = useAppSelector(selectTemplateVersions);
  const template = useAppSelector(state =>
    selectEffectiveTemplate(state, record),
  );
  const recheck =
    record.recheck &&
    buildCheck(record.recheck.instance, versions, record.recheck.records);

  return (
    <>
      {record.correctiveActions.map(action => (
        <CorrectiveActionCard
          key={action.id}
          action={action}
          timeText={formatTimeOnDate(
            action.createdAt,
            record.instance.localDate,
            site.timezone,
          )}
          limits={template?.type === 'temperature' ? template : undefined}
        />
      ))}
      {recheck && (
        <Stack>
          <SectionTitle title={t('checks.recheck')} />
          <CheckRow
            check={recheck}
            now={now}
            timezone={site.timezone}
            onPress={() =>
              openCheckScreen(navigation, {
                instance: recheck.instance,
                site,
                recordId: findOutcomeRecord(recheck)?.id,
              })
            }
          />
        </Stack>
      )}
    </>
  );
};

export default CorrectiveActions;
