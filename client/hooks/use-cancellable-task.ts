import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { isAccessError } from '@/services/access';
import { playErrorHaptic } from '@/services/haptics';

interface TaskCallbacks<Result> {
  onSuccess?: (result: Result) => void;
  /** Not called for a 401 or a 403, which `watchAccess` handles. */
  onError: (error: unknown) => void;
}

export interface CancellableTask<Input, Result> {
  /** Does nothing while an earlier call is pending. */
  start: (input: Input, callbacks: TaskCallbacks<Result>) => void;
  cancel: () => void;
  isPending: boolean;
  pendingInput: Input | undefined;
}

/** Runs work that changes nothing on the server. Unmounting cancels it, and a cancelled task calls no callback. */
export function useCancellableTask<Input, Result>(
  runTask: (input: Input, signal: AbortSignal) => Promise<Result>,
): CancellableTask<Input, Result> {
  const controllerRef = useRef<AbortController | null>(null);
  const mutation = useMutation({
    mutationFn: ({ input, signal }: { input: Input; signal: AbortSignal }) =>
      runTask(input, signal),
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function start(
    input: Input,
    { onSuccess, onError }: TaskCallbacks<Result>,
  ): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const [outcome] = await Promise.allSettled([
      mutation.mutateAsync({ input, signal }),
    ]);
    if (signal.aborted) return;

    controllerRef.current = null;
    if (outcome.status === 'fulfilled') {
      onSuccess?.(outcome.value);
    } else if (!isAccessError(outcome.reason)) {
      playErrorHaptic();
      onError(outcome.reason);
    }
  }

  function cancel(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    mutation.reset();
  }

  const { isPending } = mutation;
  const pendingInput = isPending ? mutation.variables.input : undefined;
  return { start, cancel, isPending, pendingInput };
}
