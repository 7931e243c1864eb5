import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../auth/useCurrentUser';
import AppText from '../../components/AppText';
import Stack from '../../components/layout/Stack';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getAppTime } from '../../sync/correctedTime';
import { colors } from '../../theme';
import { recorderSelected } from '../recorderSlice';
import { selectActiveTeamMembers } from '../teamSelectors';
import type { Recorder } from '../useRecorder';
import PersonRow from './PersonRow';

type Props = {
  siteId: string;
  currentRecorder?: Recorder;
  onSelected?: () => void;
};

/** The site's team, then the account holder. Pressing one makes that person the recorder. */
const RecorderOptions = ({ siteId, currentRecorder, onSelected }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const user = useCurrentUser();
  const members = useAppSelector(state =>
    selectActiveTeamMembers(state, siteId),
  );

  const selectRecorder = (teamMemberId: string | null) => {
    const lastActiveAt = dispatch(getAppTime());
    dispatch(recorderSelected({ siteId, teamMemberId, lastActiveAt }));
    haptics.playTick();
    onSelected?.();
  };

  return (
    <Stack>
      {members.map(({ id, displayName }) => (
        <PersonRow
          key={id}
          name={displayName}
          isSelected={currentRecorder?.teamMemberId === id}
          onPress={() => selectRecorder(id)}
        />
      ))}
      <PersonRow
        name={user.displayName}
        subtitle={t('team.accountHolder')}
        isSelected={currentRecorder?.teamMemberId === null}
        onPress={() => selectRecorder(null)}
      />
      <AppText variant="detail" color={colors.secondaryText}>
        {t('team.missingName')}
      </AppText>
    </Stack>
  );
};

export default RecorderOptions;
