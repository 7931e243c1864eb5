import { removeDuplicates, type TemperatureLimits } from '@trivet/domain';
import {
  getEffectiveTemplate,
  isFail,
  isVoided,
  listRecords,
  type ReportCheck,
} from '../../loadChecks';
import { CONTENT_RIGHT, PAGE_MARGIN } from '../theme';

export const PLOT_LEFT = PAGE_MARGIN + 38;
export const PLOT_WIDTH = CONTENT_RIGHT - PLOT_LEFT;
export const PLOT_HEIGHT = 76;

/** A reading, centred between `left` and `right`, with the limits in force for it. */
export type Point = TemperatureLimits & {
  left: number;
  right: number;
  valueC: number;
  isFail: boolean;
};

/** Gives each day an equal width, which its readings share. */
export function listPoints(checksByDay: ReportCheck[][]): Point[] {
  const dayWidth = PLOT_WIDTH / checksByDay.length;
  return checksByDay.flatMap((checks, dayIndex) => {
    const readings = listRecords(checks).flatMap(record => {
      const { valueC } = record;
      const { minC = null, maxC = null } = getEffectiveTemplate(record) ?? {};
      return valueC === null || isVoided(record)
        ? []
        : { valueC, minC, maxC, isFail: isFail(record) };
    });
    const getX = (index: number) =>
      PLOT_LEFT + (dayIndex + index / readings.length) * dayWidth;
    return readings.map((reading, index) => ({
      ...reading,
      left: getX(index),
      right: getX(index + 1),
    }));
  });
}

export function listLimits(points: Point[]): number[] {
  return removeDuplicates(
    points.flatMap(({ minC, maxC }) => [maxC, minC]),
  ).filter(limitC => limitC !== null);
}

/** Returns a function from °C to y that fits every reading and limit in the plot. */
export function createScale(points: Point[], top: number) {
  const values = [...points.map(({ valueC }) => valueC), ...listLimits(points)];
  const highestC = Math.max(...values);
  const spanC = Math.max(highestC - Math.min(...values), 1);
  const paddingC = spanC / 8;
  return (valueC: number) =>
    top +
    ((highestC + paddingC - valueC) / (spanC + 2 * paddingC)) * PLOT_HEIGHT;
}
