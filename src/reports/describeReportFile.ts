import { parseReportFileName } from '@trivet/domain';
import { t } from 'i18next';
import { describeDateRange } from '../components/dateRange/dateRangeChoice';
import type { LocalFile } from '../services/Files';

/** The file's name is all that is stored about a report. */
export function describeReportFile(
  file: LocalFile,
  today: string,
): { title: string; dates?: string } {
  const contents = parseReportFileName(file.name);
  return contents
    ? {
        title: t(`reports.formats.${contents.format}.title`),
        dates: describeDateRange(contents, today),
      }
    : { title: t('reports.viewer.title') };
}
