import type { Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import type { Check } from '../../checks/Check';
import CheckRow from '../../checks/CheckRow';
import ListSectionHeader from '../../components/layout/ListSectionHeader';
import ListSeparator from '../../components/layout/ListSeparator';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { useScrollProps } from '../../components/layout/useScrollProps';
import BatchRow from '../../cooling/components/BatchRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestSync } from '../../sync/syncTriggers';
import type { Tone } from '../../theme';
import { groupChecks, type GroupName } from '../groupChecks';
import EmptyDay from './EmptyDay';
import TodayNotices from './TodayNotices';

const GROUP_TONES: Record<GroupName, Tone> = {
  cooling: 'info',
  overdue: 'warning',
  due: 'info',
  upcoming: 'neutral',
  done: 'pass',
};

/** Fills a tablet's screen, counting each section's header and footer. */
const INITIAL_CELL_COUNT = 24;

type Props = {
  site: Site;
  checks: Check[];
  now: string;
  selectedInstanceId: string | undefined;
  onOpenCheck: (check: Check) => void;
};

const TodayList = ({
  site,
  checks,
  now,
  selectedInstanceId,
  onOpenCheck,
}: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reminderLeadMins = useAppSelector(
    state => state.preferences.reminderLeadMins,
  );
  const sections = groupChecks(checks, now, reminderLeadMins);
  const scrollProps = useScrollProps({ hasFloatingButton: true });
  const refreshControl = useRefreshControl(() => dispatch(requestSync()));

  return (
    <SectionList
      {...scrollProps}
      sections={sections}
      keyExtractor={check => check.instance.id}
      initialNumToRender={INITIAL_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <TodayNotices site={site} hasChecks={checks.length > 0} />
      }
      ListEmptyComponent={<EmptyDay site={site} />}
      ItemSeparatorComponent={ListSeparator}
      renderSectionHeader={({ section }) => (
        <ListSectionHeader
          title={t(`today.groups.${section.key}`)}
          count={section.data.length}
          tone={GROUP_TONES[section.key]}
          isFirst={section.key === sections[0]?.key}
        />
      )}
      renderItem={({ item: check }) =>
        check.coolingDraft ? (
          <BatchRow
            draft={check.coolingDraft}
            now={now}
            isSelected={check.instance.id === selectedInstanceId}
            onPress={() => onOpenCheck(check)}
          />
        ) : (
          <CheckRow
            check={check}
            now={now}
            timezone={site.timezone}
            isSelected={check.instance.id === selectedInstanceId}
            onPress={() => onOpenCheck(check)}
          />
        )
      }
    />
  );
};

export default TodayList;
