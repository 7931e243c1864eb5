import {
  formatReading,
  groupBy,
  isOutsideLimits,
  removeDuplicates,
  splitIntoBatches,
} from '@trivet/domain';
import { CATEGORY_LABELS, describeResult } from '../../describeRecord';
import { formatDay } from '../../formatPeriod';
import {
  getEffectiveTemplate,
  type ReportCheck,
  type ReportRecord,
} from '../../loadChecks';
import type { Report, ReportPeriod } from '../../loadReport';
import type { Block } from '../blocks';
import type { Canvas } from '../canvas';
import { buildTable } from '../table';
import { styleText, type Paragraph } from '../text';
import { getResultEmphasis } from './tableSection';
import { buildTrendChart } from './trendChart';

const UNITS_PER_TABLE = 4;

/** A fridge, a hot counter or anything else with its own scheduled temperature check. */
type Unit = { name: string; isColdStorage: boolean; checks: ReportCheck[] };

function listUnits(checks: ReportCheck[]): Unit[] {
  const checksByUnit = groupBy(
    checks.filter(
      ({ template, category }) =>
        template?.type === 'temperature' && category !== 'open',
    ),
    ({ instance, name }) => `${instance.templateId} ${name}`,
  );
  return [...checksByUnit.values()]
    .flatMap(unitChecks => {
      const scheduledCheck = unitChecks.find(
        ({ instance }) => instance.scheduleId !== null,
      );
      if (!scheduledCheck) {
        return [];
      }
      const category = scheduledCheck.template?.category;
      const isColdStorage = category === 'fridge' || category === 'freezer';
      return { name: scheduledCheck.name, isColdStorage, checks: unitChecks };
    })
    .sort((first, second) =>
      first.name.localeCompare(second.name, 'en-GB', { numeric: true }),
    );
}

/** A linked re-check is a check of its own, but one taken at once belongs to a corrective action. */
function describeImmediateRechecks(record: ReportRecord): Paragraph[] {
  const limits = getEffectiveTemplate(record);
  return record.correctiveActions
    .flatMap(({ recheckValueC }) => recheckValueC ?? [])
    .map(valueC =>
      isOutsideLimits(valueC, limits)
        ? styleText('fail', `${formatReading(valueC)} Fail Re-check`)
        : `${formatReading(valueC)} Re-check`,
    );
}

function describeReadings({
  instance,
  category,
  records,
}: ReportCheck): Paragraph[] {
  const readings = records.flatMap(record => {
    const emphasis = getResultEmphasis(record);
    const isLate = record.flags.includes('late');
    const words = [
      record.valueC !== null && formatReading(record.valueC),
      (emphasis || record.valueC === null) && describeResult(record),
      isLate && 'Late',
      instance.recheckOfRecordId && 'Re-check',
    ];
    const reading = styleText(
      emphasis ?? (isLate ? 'late' : undefined),
      words.filter(Boolean).join(' '),
    );
    return [reading, ...describeImmediateRechecks(record)];
  });
  return category === 'missed' || category === 'overdue'
    ? [...readings, styleText('late', CATEGORY_LABELS[category])]
    : readings;
}

/** A unit that is checked both before and after noon has a column for each. */
function listColumns({ name, checks }: Unit) {
  const checksByHalfDay = groupBy(checks, ({ instance }) =>
    instance.localTime < '12:00' ? 'AM' : 'PM',
  );
  return [...checksByHalfDay]
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([halfDay, columnChecks]) => ({
      title: checksByHalfDay.size > 1 ? `${name}\n${halfDay}` : name,
      weight: 1,
      checksByDate: groupBy(columnChecks, ({ instance }) => instance.localDate),
    }));
}

function buildLogGrid(units: Unit[], period: ReportPeriod) {
  const columns = units.flatMap(listColumns);
  const dates = removeDuplicates(
    columns.flatMap(({ checksByDate }) => [...checksByDate.keys()]),
  ).sort();
  return {
    // A seventh of the width, however many columns follow.
    columns: [{ title: 'Day', weight: columns.length / 6 }, ...columns],
    rows: dates.map(date => ({
      cells: [
        [formatDay(date, period)],
        ...columns.map(
          ({ checksByDate }) =>
            checksByDate.get(date)?.flatMap(describeReadings) ?? [
              styleText('muted', '–'),
            ],
        ),
      ],
    })),
  };
}

export function* buildTemperatureLogs(
  canvas: Canvas,
  { checks, period }: Report,
): Generator<Block> {
  const allUnits = listUnits(checks);
  const unitsByTitle = {
    'Fridges and freezers (°C)': allUnits.filter(unit => unit.isColdStorage),
    'Other temperatures (°C)': allUnits.filter(unit => !unit.isColdStorage),
  };

  let startsPage = true;
  for (const [title, sectionUnits] of Object.entries(unitsByTitle)) {
    for (const units of splitIntoBatches(sectionUnits, UNITS_PER_TABLE)) {
      yield* buildTable(canvas, {
        title,
        startsPage,
        ...buildLogGrid(units, period),
      });
      startsPage = false;
      for (const unit of units) {
        yield* buildTrendChart(canvas, unit.name, unit.checks, period);
      }
    }
  }
}
