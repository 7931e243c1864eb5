import type { CheckInstance } from '@trivet/domain';
import CheckPane from '../recording/components/CheckPane';
import RecordPane from '../records/components/RecordPane';
import type { CheckSelection, CheckSelectionPane } from './useCheckSelection';

type Props = CheckSelection & { pane: CheckSelectionPane };

const SelectedCheckPane = ({ instance, site, recordId, pane }: Props) => {
  const showForm = (nextInstance: CheckInstance | null) =>
    pane.replaceSelection(nextInstance && { instance: nextInstance, site });

  return recordId ? (
    <RecordPane key={recordId} recordId={recordId} onBack={pane.onBack} />
  ) : (
    <CheckPane
      instance={instance}
      site={site}
      onBack={pane.onBack}
      onDirtyChange={pane.setIsDirty}
      onFinish={showForm}
    />
  );
};

export default SelectedCheckPane;
