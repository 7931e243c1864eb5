import type { ReportQuery } from '@trivet/domain';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { showErrorMessage } from '../components/feedback/flashMessages';
import { describeFailure } from '../i18n/errorMessages';
import type { DownloadFailure, LocalFile } from '../services/Files';
import { useAppDispatch } from '../store/hooks';
import { downloadReport } from './downloadReport';

function describeDownloadFailure(failure: DownloadFailure): string {
  if (failure.status !== 'http_error') {
    return t(
      failure.status === 'timeout'
        ? 'reports.form.timeout'
        : 'errors.unreachable',
    );
  }
  switch (failure.httpStatus) {
    case 403:
      return t('errors.forbidden');
    case 404:
      return t('errors.not_found');
    default:
      return t('errors.unexpected');
  }
}

/** Runs one download at a time, and cancels it on unmount. */
export function useReportDownload() {
  const dispatch = useAppDispatch();
  const activeController = useRef<AbortController | null>(null);
  /** Null while no download is running. */
  const [receivedBytes, setReceivedBytes] = useState<number | null>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  function stopDownload(): void {
    activeController.current?.abort();
    activeController.current = null;
    setReceivedBytes(null);
  }

  /** Resolves with null after a cancellation, or after a failure, which it shows. */
  async function startDownload(
    siteName: string,
    query: ReportQuery,
  ): Promise<LocalFile | null> {
    if (activeController.current) {
      return null;
    }
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    const onProgress = (byteCount: number) => {
      if (!signal.aborted) {
        setReceivedBytes(byteCount);
      }
    };
    onProgress(0);

    const outcome = await dispatch(
      downloadReport(siteName, query, { signal, onProgress }),
    ).then(
      result =>
        result.status === 'downloaded'
          ? result
          : { message: describeDownloadFailure(result) },
      error => ({ message: describeFailure(error) }),
    );
    if (signal.aborted) {
      return null;
    }
    stopDownload();
    if ('message' in outcome) {
      showErrorMessage(outcome.message);
      return null;
    }
    return outcome.file;
  }

  return { receivedBytes, startDownload, stopDownload };
}
