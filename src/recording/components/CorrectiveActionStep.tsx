import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import type { FailSummary } from '../describeFailedReadings';
import type { CorrectiveActionForm } from '../useCorrectiveActionForm';
import CorrectiveActionFields from './CorrectiveActionFields';
import FailBanner from './FailBanner';

type Props = {
  checkName: string;
  failSummary: FailSummary;
  actionForm: CorrectiveActionForm;
  saveBar: ReactNode;
  onBack: () => void;
};

const CorrectiveActionStep = ({
  checkName,
  failSummary,
  actionForm,
  saveBar,
  onBack,
}: Props) => {
  const { t } = useTranslation();
  useHardwareBack(true, onBack);

  return (
    <Screen>
      <ScreenHeader
        title={t('correctiveAction.title')}
        subtitle={checkName}
        onBack={onBack}
      />
      <ScreenScrollView isNarrow>
        <FailBanner {...failSummary} />
        <CorrectiveActionFields {...actionForm} />
      </ScreenScrollView>
      {saveBar}
    </Screen>
  );
};

export default CorrectiveActionStep;
