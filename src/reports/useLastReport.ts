import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { showErrorMessage } from '../components/feedback/flashMessages';
import { useServices } from '../context/ServicesContext';
import type { LocalFile } from '../services/Files';

/** The PDF that this device keeps for `siteId`, to view offline. */
export function useLastReport(siteId: string) {
  const { files, crashReporter } = useServices();
  const [filesBySiteId, setFilesBySiteId] = useState<
    Record<string, LocalFile | null>
  >({});

  useEffect(() => {
    files.getLastReport(siteId).then(
      file => setFilesBySiteId(current => ({ ...current, [siteId]: file })),
      error => crashReporter.recordError(error),
    );
  }, [files, crashReporter, siteId]);

  async function saveLastReport(download: LocalFile): Promise<void> {
    try {
      const file = await files.saveLastReport(siteId, download);
      setFilesBySiteId(current => ({ ...current, [siteId]: file }));
    } catch (error) {
      crashReporter.recordError(error);
      showErrorMessage(t('reports.form.notSaved'));
    }
  }

  return { lastReport: filesBySiteId[siteId], saveLastReport };
}
