import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import Sheet from '../../components/sheets/Sheet';
import SheetScrollView from '../../components/sheets/SheetScrollView';
import Touchable from '../../components/Touchable';
import { sizes } from '../../theme';
import { useRecorder } from '../useRecorder';
import RecorderOptions from './RecorderOptions';

type Props = {
  siteId: string;
  backgroundColor?: string;
};

/** The recorder's avatar, which opens the list of people to switch to. */
const RecorderSwitch = ({ siteId, backgroundColor }: Props) => {
  const { t } = useTranslation();
  const recorder = useRecorder(siteId);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Touchable
        aria-label={t('team.switchRecorder', { name: recorder.name })}
        hitSlop={(sizes.touchTarget - sizes.iconTile) / 2}
        onPress={() => setIsOpen(true)}
      >
        <Avatar name={recorder.name} backgroundColor={backgroundColor} />
      </Touchable>
      {isOpen && (
        <Sheet title={t('team.whoIsRecording')} onClose={closeSheet}>
          <SheetScrollView>
            <RecorderOptions
              siteId={siteId}
              currentRecorder={recorder}
              onSelected={closeSheet}
            />
          </SheetScrollView>
        </Sheet>
      )}
    </>
  );
};

export default RecorderSwitch;
