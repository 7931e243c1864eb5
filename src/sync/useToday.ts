import { getLocalDate } from '@trivet/domain';
import { selectCurrentTimezone } from '../sites/siteSelectors';
import { useAppSelector } from '../store/hooks';
import { useNow } from './useNow';

/** Returns the current site's date, for screens that span several sites. */
export function useToday(): string {
  return getLocalDate(useNow(), useAppSelector(selectCurrentTimezone));
}
