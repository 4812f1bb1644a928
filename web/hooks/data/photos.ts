import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { getAccountKey } from '@/services/query-keys';

/** Downloads a photo with the session's token and, if given, `accessCode`. */
export function usePhotoFile(
  url: string,
  accessCode: string | undefined,
  isEnabled: boolean,
): UseQueryResult<Blob> {
  return useQuery({
    queryKey: getAccountKey('photo', url),
    queryFn: () => api.downloadPhoto(url, accessCode),
    enabled: isEnabled,
    staleTime: Infinity,
  });
}
