import type {FC, PropsWithChildren} from 'react';
import {Stack} from '../layout/Stack';
import {Typography} from '../Typography';
import {FieldError} from './FieldError';

export interface FieldFrameProps {
  label: string;
  /** The label is then only the control's accessible name. */
  isLabelHidden?: boolean;
  required?: boolean;
  /** Help, or an echo of how the text was parsed. An error replaces it. */
  hint?: string;
  error?: string;
}

export const FieldFrame: FC<PropsWithChildren<FieldFrameProps>> = ({
  label,
  isLabelHidden,
  required,
  hint,
  error,
  children,
}) => (
  <Stack gap="xs">
    {!isLabelHidden && (
      <Typography variant="label">{required ? `${label} *` : label}</Typography>
    )}
    {children}
    {error ? <FieldError text={error} /> : null}
    {hint && !error ? (
      <Typography variant="secondary">{hint}</Typography>
    ) : null}
  </Stack>
);
