import {
  findClosure,
  formatDate,
  getLocalDate,
  type Site,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import { selectSiteClosures } from '../sync/cache/cacheSelectors';
import { useNow } from '../sync/useNow';

/** Describes why `site` is closed today and until when. Returns undefined when it is open. */
export function useClosureMessage(site: Site): string | undefined {
  const { t } = useTranslation();
  const today = getLocalDate(useNow(), site.timezone);
  const closure = findClosure(
    useAppSelector(selectSiteClosures),
    site.id,
    today,
  );

  if (!closure) {
    return undefined;
  }
  const { name, endDate } = closure;
  return endDate === today
    ? `${name}.`
    : t('closures.closedUntil', { name, date: formatDate(endDate, 'long') });
}
