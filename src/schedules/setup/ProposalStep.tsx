import {
  getIsoWeekday,
  getLocalDate,
  getLocalTime,
  type KitchenProfile,
  type Site,
  type StarterKey,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useSetUpKitchenMutation } from '../../api/schedulesApi';
import Button from '../../components/Button';
import {
  showErrorMessage,
  showSuccessMessage,
} from '../../components/feedback/flashMessages';
import ActionBar from '../../components/layout/ActionBar';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Notice from '../../components/Notice';
import { describeFailure } from '../../i18n/errorMessages';
import { useAppSelector } from '../../store/hooks';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import { useNow } from '../../sync/useNow';
import { useTemplates } from '../../templates/useTemplates';
import { useSiteSchedules } from '../useSiteSchedules';
import ProposalGroup from './ProposalGroup';
import { listProposals, RECOMMENDED_KEYS } from './proposals';

type Props = {
  site: Site;
  profile: KitchenProfile;
  selectedKeys: StarterKey[];
  onSelectionChange: (selectedKeys: StarterKey[]) => void;
  onCreated: () => void;
};

/** Returns why some of today's checks will not be created, if so. */
function getDelayReason(profile: KitchenProfile, site: Site, now: string) {
  const weekday = getIsoWeekday(getLocalDate(now, site.timezone));
  if (!profile.weekdays.includes(weekday)) {
    return 'closedToday';
  }
  return getLocalTime(now, site.timezone) > profile.openingTime
    ? 'passedTimes'
    : null;
}

const ProposalStep = ({
  site,
  profile,
  selectedKeys,
  onSelectionChange,
  onCreated,
}: Props) => {
  const { t } = useTranslation();
  const delayReason = getDelayReason(profile, site, useNow());
  const { entries = [] } = useSiteSchedules(site.id);
  const publishedTemplatesById = useAppSelector(state => state.cache.templates);
  // A schedule uses its template's published limits, not the draft's.
  const templates = useTemplates().templates.map(
    template => publishedTemplatesById[template.id] ?? template,
  );
  const [setUpKitchen, { isLoading }] = useSetUpKitchenMutation();

  const proposals = listProposals(
    profile,
    templates,
    entries.map(entry => entry.schedule),
  );
  const selectedProposals = proposals.filter(
    ({ key, schedules }) => selectedKeys.includes(key) && schedules.length > 0,
  );
  const count = selectedProposals.flatMap(({ schedules }) => schedules).length;

  const createSchedules = async () => {
    try {
      await setUpKitchen({
        ...profile,
        siteId: site.id,
        starterKeys: selectedProposals.map(({ key }) => key),
      }).unwrap();
      showSuccessMessage(t('schedules.setup.done', { name: site.name }));
      onCreated();
    } catch (error) {
      showErrorMessage(describeFailure(error));
    }
  };

  return (
    <>
      <ScreenScrollView>
        <ConnectionNotice />
        <Notice
          tone="info"
          icon="information-circle-outline"
          message={t('templates.library.disclaimer')}
        />
        {delayReason && (
          <Notice
            tone="neutral"
            icon="time-outline"
            message={t(`schedules.setup.${delayReason}`)}
          />
        )}
        <ProposalGroup
          title={t('schedules.setup.recommended')}
          proposals={proposals.filter(({ key }) =>
            RECOMMENDED_KEYS.includes(key),
          )}
          selectedKeys={selectedKeys}
          onChange={onSelectionChange}
        />
        <ProposalGroup
          title={t('schedules.setup.optional')}
          proposals={proposals.filter(
            ({ key }) => !RECOMMENDED_KEYS.includes(key),
          )}
          selectedKeys={selectedKeys}
          onChange={onSelectionChange}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('schedules.setup.create', { count })}
          isDisabled={count === 0}
          isLoading={isLoading}
          onPress={createSchedules}
        />
      </ActionBar>
    </>
  );
};

export default ProposalStep;
