import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { PushStatus } from '@/services/push-registration';
import { refreshQueries } from '@/services/query-client';
import { useIsOnline } from '../use-is-online';
import { useRuntime } from '../use-runtime';
import { useSave, type SaveAction } from '../use-save';
import { useSession } from '../use-session';

const STATUS_KEY = ['push-status'];
const DEVICE_SYNC_KEY = ['device-sync'];

/** Undefined until the phone has been read. */
export function usePushStatus(): PushStatus | undefined {
  const { pushRegistration } = useRuntime();
  const { token } = useSession();
  return useQuery({
    queryKey: STATUS_KEY,
    queryFn: () => pushRegistration.readStatus(),
    enabled: token !== null,
    networkMode: 'always',
    // The user may be returning from the system settings.
    refetchOnWindowFocus: 'always',
  }).data;
}

export function useSavePushChoice(): SaveAction<boolean, PushStatus> {
  const { pushRegistration, queryClient } = useRuntime();
  return useSave(async (isOn) => {
    try {
      await pushRegistration.saveChoice(isOn);
    } catch (error) {
      // The request may have taken effect.
      void refreshQueries(queryClient, { queryKey: DEVICE_SYNC_KEY });
      throw error;
    }
    const status = await pushRegistration.readStatus();
    queryClient.setQueryData(STATUS_KEY, status);
    return status;
  });
}

export function useDeclinePushOffer(): SaveAction<void, void> {
  const { pushRegistration } = useRuntime();
  return useSave(() => pushRegistration.declineOffer());
}

/** While the screen is focused, a banner would only cover the conversation that it announces. */
export function useMutedConversation(conversationId: string): void {
  const { push } = useRuntime();
  useFocusEffect(
    useCallback(
      () => push.muteConversation(conversationId),
      [push, conversationId],
    ),
  );
}

/** Keeps this phone registered as the user chose, and unregistered while there is no session. */
export function useDeviceSync(): void {
  const { push, pushRegistration, queryClient } = useRuntime();
  const isSignedIn = useSession().token !== null;
  const isOnline = useIsOnline();
  const status = usePushStatus();

  // As a query, it repeats after a failure and on each reconnect.
  useQuery({
    queryKey: [...DEVICE_SYNC_KEY, status],
    queryFn: () => pushRegistration.syncDevice().then(() => null),
    enabled: isSignedIn && status !== undefined,
    meta: { isBackground: true },
    staleTime: Infinity,
    gcTime: 0,
  });

  useEffect(
    () =>
      push.onTokenChange(
        () => void refreshQueries(queryClient, { queryKey: DEVICE_SYNC_KEY }),
      ),
    [push, queryClient],
  );

  // Runs again with `isOnline`, because Android needs a network to give up its token.
  useEffect(() => {
    if (!isSignedIn) void pushRegistration.resetDevice();
  }, [pushRegistration, isSignedIn, isOnline]);
}
