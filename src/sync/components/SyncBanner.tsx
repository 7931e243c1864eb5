import { useState } from 'react';
import Notice from '../../components/Notice';
import { useSyncNotice } from '../useSyncNotice';
import SyncSheet from './SyncSheet';

const SyncBanner = () => {
  const notice = useSyncNotice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {notice && <Notice {...notice} onPress={() => setIsSheetOpen(true)} />}
      {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

export default SyncBanner;
