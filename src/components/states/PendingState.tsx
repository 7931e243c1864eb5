import type { ComponentProps } from 'react';
import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';

type Props = ComponentProps<typeof ErrorState> &
  ComponentProps<typeof SkeletonList>;

/** Replaces data that has not arrived: a skeleton while it loads, and `error` with Retry once it fails. */
const PendingState = ({ rowCount, ...errorProps }: Props) =>
  errorProps.error ? (
    <ErrorState {...errorProps} />
  ) : (
    <SkeletonList rowCount={rowCount} />
  );

export default PendingState;
