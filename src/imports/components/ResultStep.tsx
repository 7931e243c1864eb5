import { useTranslation } from 'react-i18next';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import CompletedState, {
  type LabelledCount,
} from '../../components/states/CompletedState';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { FileKind } from '../exampleFiles';

type Props = { kind: FileKind; counts: LabelledCount[] };

const ResultStep = ({ kind, counts }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();

  return (
    <OnlineFormScreen
      title={t(`imports.${kind}.title`)}
      submitLabel={t('common.done')}
      onSubmit={navigation.goBack}
    >
      <CompletedState
        title={t('imports.doneTitle')}
        message={t(`imports.${kind}.doneMessage`)}
        counts={counts}
      />
    </OnlineFormScreen>
  );
};

export default ResultStep;
