import { t } from 'i18next';
import { showErrorMessage } from '../components/feedback/flashMessages';
import { useServices } from '../context/ServicesContext';
import type { LocalFile } from '../services/Files';

export function useShareReport(): (file: LocalFile) => Promise<void> {
  const { sharing, crashReporter } = useServices();

  return file =>
    sharing.shareFile(file).catch(error => {
      crashReporter.recordError(error);
      showErrorMessage(t('reports.viewer.shareFailed'));
    });
}
