import type { CheckInstance, Site } from '@trivet/domain';
import { useDetailPane } from '../navigation/useDetailPane';
import { useMainNavigation } from '../navigation/useMainNavigation';
import { removeFormDraft } from '../recording/drafts/formDraftThunks';
import { useAppDispatch } from '../store/hooks';
import { useLayout } from '../theme';

/** With `recordId` it opens that record, and without it the instance's form. */
export type CheckSelection = {
  instance: CheckInstance;
  site: Site;
  recordId?: string;
};

export type CheckSelectionPane = ReturnType<
  typeof useDetailPane<CheckSelection>
>;

type Navigation = ReturnType<typeof useMainNavigation>;

/** Records link to each other, so this goes back to one that is already open. */
export function openRecordScreen(
  navigation: Navigation,
  recordId: string,
): void {
  navigation.navigate('RecordDetail', { recordId }, { pop: true });
}

export function openCheckScreen(
  navigation: Navigation,
  { instance, site, recordId }: CheckSelection,
): void {
  if (recordId) {
    openRecordScreen(navigation, recordId);
  } else {
    navigation.navigate('RecordCheck', { instance, site });
  }
}

/** Opens a list's check in the detail pane of a wide window, or as a screen. */
export function useCheckSelection() {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const { isSplitView } = useLayout();
  const pane = useDetailPane<CheckSelection>(({ instance }) =>
    dispatch(removeFormDraft(instance.id)),
  );

  const openSelection = (selection: CheckSelection) => {
    const isOpen =
      selection.instance.id === pane.selection?.instance.id &&
      selection.recordId === pane.selection.recordId;
    if (!isSplitView) {
      openCheckScreen(navigation, selection);
    } else if (!isOpen) {
      pane.requestSelection(selection);
    }
  };

  return { pane, openSelection };
}
