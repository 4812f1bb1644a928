import { createAuthorizationHeaders } from '@dayline/api-client';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useRuntime } from '@/hooks/use-runtime';
import { useSession } from '@/hooks/use-session';

/** Resolves a photo's relative URL, with the token that an unpublished or private shop requires. */
export function usePhotoSource(relativeUrl: string): ImageSource {
  const { apiUrl } = useRuntime();
  const { token } = useSession();
  return useMemo(
    () => ({
      uri: `${apiUrl}${relativeUrl}`,
      headers: createAuthorizationHeaders(token),
    }),
    [apiUrl, relativeUrl, token],
  );
}
