import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Check } from '../../checks/Check';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import EmptyState from '../../components/states/EmptyState';
import type { PaneCallbacks } from '../../recording/paneCallbacks';
import { useAppSelector } from '../../store/hooks';
import { selectOpenDraft } from '../coolingSelectors';
import NewBatchForm from './NewBatchForm';
import OpenBatch from './OpenBatch';

type Props = PaneCallbacks & {
  check: Check;
  timezone: string;
};

/** A cooling check before, during and after its batch. */
const CoolingPane = ({ check, timezone, ...paneProps }: Props) => {
  const { t } = useTranslation();
  const draft = useAppSelector(state =>
    selectOpenDraft(state, check.instance.id),
  );
  const [hasStarted, setHasStarted] = useState(false);
  if (draft && !hasStarted) {
    setHasStarted(true);
  }

  if (draft) {
    return <OpenBatch {...paneProps} draft={draft} />;
  }
  if (check.template && !hasStarted) {
    return (
      <NewBatchForm
        {...paneProps}
        check={check}
        template={check.template}
        timezone={timezone}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={check.name} onBack={paneProps.onBack} />
      <EmptyState
        icon="checkmark-circle-outline"
        tone="neutral"
        title={t('cooling.closedTitle')}
        message={t('cooling.closedMessage')}
      />
    </Screen>
  );
};

export default CoolingPane;
