import { useRuntime } from '@/hooks/use-runtime';
import { useShowToast } from '@/hooks/use-show-toast';

/** Returns a function that opens a URL in another app, or says that none takes it. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useRuntime();
  const showToast = useShowToast();
  return (url) => {
    links.openUrl(url).catch(() =>
      showToast({
        kind: 'error',
        message: 'No app on this phone can do that.',
      }),
    );
  };
}
