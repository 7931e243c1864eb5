import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormScrollView from '../../components/layout/FormScrollView';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import type { FailSummary } from '../describeFailedReadings';
import type { CorrectiveActionForm } from '../useCorrectiveActionForm';
import CorrectiveActionFields from './CorrectiveActionFields';
import FailBanner from './FailBanner';

type Props = {
  checkName: string;
  failSummary: FailSummary;
  actionForm: CorrectiveActionForm;
  notices?: ReactNode;
  saveBar: ReactNode;
  onBack: () => void;
};

const CorrectiveActionStep = ({
  checkName,
  failSummary,
  actionForm,
  notices,
  saveBar,
  onBack,
}: Props) => {
  const { t } = useTranslation();
  const { submitCount } = useFormState({ control: actionForm.form.control });
  useHardwareBack(true, onBack);

  return (
    <Screen>
      <ScreenHeader
        title={t('correctiveAction.title')}
        subtitle={checkName}
        onBack={onBack}
      />
      <FormScrollView submitCount={submitCount} isNarrow>
        <FailBanner {...failSummary} />
        {notices}
        <CorrectiveActionFields {...actionForm} />
      </FormScrollView>
      {saveBar}
    </Screen>
  );
};

export default CorrectiveActionStep;
