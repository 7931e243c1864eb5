import type { ReactNode } from 'react';
import { colors } from '../../theme';
import AppText from '../AppText';
import Stack from '../layout/Stack';
import FieldError from './FieldError';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
};

/** A label above a control, with its error or hint directly beneath. */
const Field = ({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) => (
  <Stack>
    <AppText variant="label">{label}</AppText>
    {children}
    <FieldError message={error} />
    {hint && !error ? (
      <AppText variant="detail" color={colors.secondaryText}>
        {hint}
      </AppText>
    ) : null}
  </Stack>
);

export default Field;
