import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getAppTime } from '../../sync/correctedTime';
import { useNow } from '../../sync/useNow';
import { commonStyles } from '../../theme';
import { recorderActed } from '../recorderSlice';
import { selectIsRecorderUnknown } from '../teamSelectors';
import RecorderOptions from './RecorderOptions';

type Props = {
  siteId: string;
  checkName: string;
  onBack?: () => void;
  /** The form. It stays mounted while the prompt hides it. */
  children: ReactNode;
};

/**
 * Replaces a form with the team list while the recorder is unknown. It is not a
 * Modal, because the timeout can expire while one of the form's sheets is open.
 */
const RecorderPrompt = ({ siteId, checkName, onBack, children }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const isRecorderUnknown = useAppSelector(state =>
    selectIsRecorderUnknown(state, siteId, now),
  );

  return (
    <>
      <View
        style={isRecorderUnknown ? styles.hidden : commonStyles.fill}
        onTouchStart={() => dispatch(recorderActed(dispatch(getAppTime())))}
      >
        {children}
      </View>
      {isRecorderUnknown && (
        <Screen>
          <ScreenHeader
            title={t('team.whoIsRecording')}
            subtitle={checkName}
            icon="people-outline"
            onBack={onBack}
          />
          <ScreenScrollView isNarrow>
            <RecorderOptions siteId={siteId} />
          </ScreenScrollView>
        </Screen>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

export default RecorderPrompt;
