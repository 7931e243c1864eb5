import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCheckIcon } from '../../checks/checkIcons';
import Button from '../../components/Button';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import AlreadyRecordedNotice from '../../recording/components/AlreadyRecordedNotice';
import DetailChips from '../../recording/details/DetailChips';
import type { RecordDetails } from '../../recording/details/recordDetails';
import { useAppDispatch } from '../../store/hooks';
import { type CoolingDraft, getDraftProgress } from '../coolingDraft';
import { storeCoolingDraft } from '../coolingThunks';
import { formatBatchTime } from '../coolingTimes';
import BatchNotice from './BatchNotice';
import ReadingsCard from './ReadingsCard';
import TimerCard from './TimerCard';

type Props = {
  draft: CoolingDraft;
  now: string;
  actionBar: ReactNode;
  onAnotherBatch: () => void;
  onEndEarly: () => void;
  onBack?: () => void;
};

const TimerStep = ({
  draft,
  now,
  actionBar,
  onAnotherBatch,
  onEndEarly,
  onBack,
}: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { instance, origin, readings, details, timezone } = draft;
  const progress = getDraftProgress(draft, now);
  const isCooling = progress.status === 'cooling';
  const notice = <BatchNotice draft={draft} now={now} />;

  const changeDetails = (changes: Partial<RecordDetails>) =>
    dispatch(
      storeCoolingDraft({ ...draft, details: { ...details, ...changes } }),
    );

  return (
    <Screen>
      <ScreenHeader
        title={t('cooling.title', { dish: draft.dish })}
        subtitle={t('cooling.startedBy', {
          time: formatBatchTime(readings[0].at, now, timezone),
          name: origin.teamMemberName ?? origin.userName,
        })}
        icon={getCheckIcon(draft.template)}
        onBack={onBack}
      />
      <ScreenScrollView isNarrow>
        <AlreadyRecordedNotice instanceId={instance.id} timezone={timezone} />
        {!isCooling && notice}
        <TimerCard
          start={readings[0]}
          progress={progress}
          timezone={timezone}
        />
        <ReadingsCard readings={readings} timezone={timezone} />
        {isCooling && notice}
        <DetailChips
          siteId={instance.siteId}
          textKinds={['probe', 'note']}
          details={details}
          onChange={changeDetails}
        />
        {isCooling && (
          <View style={styles.links}>
            <Button
              variant="link"
              icon="add"
              label={t('cooling.timer.anotherBatch')}
              onPress={onAnotherBatch}
            />
            <Button
              variant="link"
              icon="stop-circle-outline"
              label={t('cooling.timer.endEarly')}
              onPress={onEndEarly}
            />
          </View>
        )}
      </ScreenScrollView>
      {actionBar}
    </Screen>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});

export default TimerStep;
