import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import type { MainScreenProps } from '../../types/navigation';
import ReportDocument from '../components/ReportDocument';
import { useShareReport } from '../useShareReport';

const ReportViewerScreen = ({
  navigation,
  route,
}: MainScreenProps<'ReportViewer'>) => {
  const { file, title, subtitle } = route.params;
  const { t } = useTranslation();
  const shareReport = useShareReport();

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        onBack={navigation.goBack}
        isFullWidth
      />
      <ReportDocument key={file.uri} file={file} title={title} />
      <ActionBar>
        <Button
          label={t('reports.viewer.share')}
          icon="share-outline"
          onPress={() => shareReport(file)}
        />
      </ActionBar>
    </Screen>
  );
};

export default ReportViewerScreen;
