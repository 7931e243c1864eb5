import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import { useServices } from '../../context/ServicesContext';
import type { LocalFile } from '../../services/Files';
import { colors, commonStyles } from '../../theme';

type Props = {
  file: LocalFile;
  title: string;
};

const ReportDocument = ({ file, title }: Props) => {
  const { t } = useTranslation();
  const { PdfViewer, crashReporter } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  const handleLoad = useCallback(() => setStatus('loaded'), []);
  const handleError = useCallback(
    (error: Error) => {
      crashReporter.recordError(error);
      setStatus('failed');
    },
    [crashReporter],
  );

  if (status === 'failed') {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="document-text-outline"
          tone="neutral"
          title={t('reports.viewer.errorTitle')}
          message={t('reports.viewer.errorMessage')}
          action={{
            label: t('common.retry'),
            onPress: () => setStatus('loading'),
          }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <View style={commonStyles.fill}>
      <PdfViewer
        file={file}
        accessibilityLabel={title}
        onLoad={handleLoad}
        onError={handleError}
      />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.accent}
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  spinner: { pointerEvents: 'none' },
});

export default ReportDocument;
