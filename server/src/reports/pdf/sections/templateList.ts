import { formatDate, getLocalDate, removeDuplicates } from '@trivet/domain';
import { describeLimits } from '../../describeRecord';
import { listRecords } from '../../loadChecks';
import type { Report } from '../../loadReport';
import type { Canvas } from '../canvas';
import { styleText } from '../text';
import { TEXT_STYLES } from '../theme';
import { buildTableSection } from './tableSection';

/** Shows what each record was checked against, including the items behind "6 items passed". */
export function buildTemplateList(canvas: Canvas, { checks, site }: Report) {
  const versions = removeDuplicates(
    listRecords(checks)
      .flatMap(({ template, newerTemplate }) => [template, newerTemplate])
      .filter(version => version !== undefined),
  ).sort(
    (first, second) =>
      first.name.localeCompare(second.name, 'en-GB') ||
      first.version - second.version,
  );

  return buildTableSection(canvas, {
    title: 'Checklists and limits used',
    style: TEXT_STYLES.log,
    columns: [
      { title: 'Check', weight: 28 },
      { title: 'Items or limits', weight: 48 },
      { title: 'Published', weight: 26 },
    ],
    items: versions,
    buildRow: version => ({
      cells: [
        [version.name, styleText('muted', `Version ${version.version}`)],
        [describeLimits(version), ...version.items.map(item => `• ${item}`)],
        [
          formatDate(
            getLocalDate(version.publishedAt, site.timezone),
            'shortWithYear',
          ),
          styleText('muted', version.publishedByName),
        ],
      ],
    }),
  });
}
