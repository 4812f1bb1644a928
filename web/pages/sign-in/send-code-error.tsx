import { hasErrorCode } from '@dayline/core';
import type { ReactNode } from 'react';
import { ErrorNotice, Notice } from '@/components/feedback/notice';

export function SendCodeError({ error }: { error: Error | null }): ReactNode {
  if (!hasErrorCode(error, 'unavailable')) return <ErrorNotice error={error} />;
  return (
    <Notice tone="danger">
      We couldn't send the code. Please try again in a few minutes.
    </Notice>
  );
}
