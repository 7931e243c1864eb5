import type { Page } from '@trivet/domain';
import type { AxiosRequestConfig } from 'axios';
import type { ApiFailure } from './apiFailure';

type QueryResult = { data?: unknown; error?: ApiFailure };
type BaseQuery = (
  config: AxiosRequestConfig,
) => QueryResult | PromiseLike<QueryResult>;

/** For the `queryFn` of a short list that a screen needs whole. */
export async function fetchAllPages<Item>(
  baseQuery: BaseQuery,
  url: string,
  params: object = {},
): Promise<{ data: Item[] } | { error: ApiFailure }> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const { data, error } = await baseQuery({
      url,
      params: { ...params, cursor },
    });
    if (error) {
      return { error };
    }
    const page = data as Page<Item>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return { data: items };
}
