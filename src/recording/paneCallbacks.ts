import type { CheckInstance } from '@trivet/domain';

/** How a check's form reports to the screen or detail pane that shows it. */
export type PaneCallbacks = {
  /** Receives the instance to show next, or null to close. */
  onFinish: (nextInstance: CheckInstance | null) => void;
  onDirtyChange: (isDirty: boolean) => void;
  onBack?: () => void;
};
