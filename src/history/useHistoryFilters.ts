import {
  DEFAULT_TIMEZONE,
  getLocalDate,
  type HistoryFilter,
} from '@trivet/domain';
import { useMemo, useState } from 'react';
import {
  type DateRangeChoice,
  resolveDateRange,
} from '../components/dateRange/dateRangeChoice';
import { selectCurrentSite, selectSites } from '../sites/siteSelectors';
import { useAppSelector } from '../store/hooks';

export const STATUS_CHOICES = [
  'not_open',
  'completed',
  'missed',
  'overdue',
  'failed',
  'late',
  'skipped',
  'adhoc',
  'open',
] as const;
export type StatusChoice = (typeof STATUS_CHOICES)[number];

type FilterChoices = {
  /** Undefined follows the site on Today, and null is every site. */
  siteId: string | null | undefined;
  dates: DateRangeChoice;
  status: StatusChoice;
  templateId: string | null;
};

export const DEFAULT_CHOICES: FilterChoices = {
  siteId: undefined,
  dates: 'last7Days',
  status: 'not_open',
  templateId: null,
};

export type HistoryFilters = ReturnType<typeof useHistoryFilters>;

/** Holds the user's choices, and resolves them to a `HistoryFilter`. */
export function useHistoryFilters(now: string) {
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const sites = useAppSelector(selectSites);
  const currentSite = useAppSelector(selectCurrentSite);

  const site =
    choices.siteId === null
      ? undefined
      : (sites.find(({ id }) => id === choices.siteId) ?? currentSite);
  const siteId = site?.id;
  const timezone =
    (site ?? currentSite ?? sites[0])?.timezone ?? DEFAULT_TIMEZONE;
  const today = getLocalDate(now, timezone);

  const filter = useMemo(
    (): HistoryFilter => ({
      ...resolveDateRange(choices.dates, today),
      siteId,
      status: choices.status,
      templateId: choices.templateId ?? undefined,
    }),
    [choices, siteId, today],
  );

  return {
    choices,
    filter,
    site,
    timezone,
    today,
    changeChoices: (changes: Partial<FilterChoices>) =>
      setChoices(previousChoices => ({ ...previousChoices, ...changes })),
  };
}
