import type { ReactNode } from 'react';
import { useBlocker } from 'react-router';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { Button } from '../controls/button';
import { Dialog } from './dialog';

/** While it is mounted, asks before the page is left. `subject` completes "Discard …?". */
export function DiscardGuard({ subject }: { subject: string }): ReactNode {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname,
  );
  useUnloadWarning(true);

  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title={`Discard ${subject}?`} onClose={blocker.reset}>
      <p>If you leave now, {subject} won't be saved.</p>
      <Button variant="danger" onClick={blocker.proceed}>
        Discard
      </Button>
      <Button variant="outline" onClick={blocker.reset}>
        Keep editing
      </Button>
    </Dialog>
  );
}
