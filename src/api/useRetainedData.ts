import { useState } from 'react';

/**
 * Returns the last `currentData` that a query had for `queryArguments`. A
 * skipped query loses its data, which would empty a list and reset its scroll offset.
 */
export function useRetainedData<Data>(
  currentData: Data | undefined,
  queryArguments: object,
): Data | undefined {
  const key = JSON.stringify(queryArguments);
  const [retained, setRetained] = useState({ key, data: currentData });
  if (currentData !== undefined && currentData !== retained.data) {
    setRetained({ key, data: currentData });
  }
  return currentData ?? (retained.key === key ? retained.data : undefined);
}
