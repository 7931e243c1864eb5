import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { showErrorMessage } from '../../components/feedback/flashMessages';
import type { IconName } from '../../components/Icon';
import OnlineFormScreen from '../../components/layout/OnlineFormScreen';
import Notice from '../../components/Notice';
import EmptyState from '../../components/states/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../context/ServicesContext';
import { describeFailure } from '../../i18n/errorMessages';
import { useToday } from '../../sync/useToday';
import { buildExampleFile, type FileKind } from '../exampleFiles';
import type { FilePicker } from '../useImportFile';

const KIND_ICONS: Record<FileKind, IconName> = {
  sites: 'school-outline',
  users: 'people-outline',
  closures: 'calendar-outline',
};

type Props = FilePicker & { kind: FileKind };

/** The first step of every import. */
const FileStep = ({ kind, isReading, errorMessage, pickFile }: Props) => {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  const today = useToday();
  useAnnouncement(errorMessage);

  const shareExample = async () => {
    const { name, text } = buildExampleFile(kind, today);
    try {
      await sharing.shareFile(await files.writeTextFile(name, text));
    } catch (error) {
      showErrorMessage(describeFailure(error));
    }
  };

  return (
    <OnlineFormScreen
      title={t(`imports.${kind}.title`)}
      submitLabel={t('imports.chooseFile')}
      isSubmitting={isReading}
      onSubmit={pickFile}
    >
      {errorMessage !== undefined && (
        <Notice
          tone="fail"
          icon="alert-circle-outline"
          message={errorMessage}
        />
      )}
      {/* The wrapper stops EmptyState from growing and pushing the card away. */}
      <View>
        <EmptyState
          icon={KIND_ICONS[kind]}
          title={t(`imports.${kind}.heading`)}
          message={t(`imports.${kind}.message`)}
        />
      </View>
      <Card title={t('imports.formatTitle')}>
        <AppText variant="detail">
          {t(`imports.${kind}.format`)} {t('imports.limits')}
        </AppText>
        <Button
          variant="secondary"
          icon="document-outline"
          label={t('imports.getExample')}
          onPress={shareExample}
        />
      </Card>
    </OnlineFormScreen>
  );
};

export default FileStep;
