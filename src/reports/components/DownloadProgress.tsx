import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Button from '../../components/Button';
import TitleBlock from '../../components/TitleBlock';
import { useAnnouncement } from '../../components/useAnnouncement';
import { colors, commonStyles } from '../../theme';

type Props = {
  receivedBytes: number;
  onCancel: () => void;
};

/** The server streams a report as it makes it, so the total size is unknown. */
const DownloadProgress = ({ receivedBytes, onCancel }: Props) => {
  const { t } = useTranslation();
  const title = t('reports.form.preparing');
  const kilobytes = Math.ceil(receivedBytes / 1024);
  useAnnouncement(title);

  return (
    <View style={commonStyles.row}>
      <ActivityIndicator aria-label={title} color={colors.accent} />
      <TitleBlock
        title={title}
        subtitle={
          kilobytes > 0 ? t('reports.form.received', { kilobytes }) : undefined
        }
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </View>
  );
};

export default DownloadProgress;
