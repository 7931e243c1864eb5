import { useTranslation } from 'react-i18next';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import EmptyState from '../../components/states/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { FileKind } from '../exampleFiles';

type Props = { kind: FileKind; message: string };

const ResultStep = ({ kind, message }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  useAnnouncement(message);

  return (
    <OnlineFormScreen
      title={t(`imports.${kind}.title`)}
      submitLabel={t('common.done')}
      isSubmitting={false}
      onSubmit={navigation.goBack}
    >
      <EmptyState
        icon="checkmark-done-outline"
        tone="pass"
        title={t('imports.doneTitle')}
        message={message}
      />
    </OnlineFormScreen>
  );
};

export default ResultStep;
