import type { ReactNode } from 'react';
import type { UseFormRegisterReturn } from 'react-hook-form';
import { TextField } from '@/components/controls/text-field';

interface EmailFieldProps extends UseFormRegisterReturn {
  hint?: string;
  error?: string;
}

export function EmailField(props: EmailFieldProps): ReactNode {
  return (
    <TextField
      label="Email"
      type="email"
      autoComplete="email"
      autoCapitalize="none"
      spellCheck={false}
      {...props}
    />
  );
}
