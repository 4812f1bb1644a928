import { useState } from 'react';
import { useRuntime } from '@/hooks/use-runtime';
import { useShowToast } from '@/hooks/use-show-toast';

interface SharingActions {
  shareText: (text: string) => void;
  /** `subject` completes the toast "… copied", as in "Link". */
  copyText: (text: string, subject: string) => void;
  printHtml: (html: string) => void;
  /** expo-print rejects a second request during the first, so a button must ignore presses. */
  isPrinting: boolean;
}

/** The phone's share sheet, clipboard and print dialog, each with its toast. */
export function useSharing(): SharingActions {
  const { sharing } = useRuntime();
  const showToast = useShowToast();
  const [isPrinting, setIsPrinting] = useState(false);

  function showFailure(message: string): void {
    showToast({ kind: 'error', message });
  }

  return {
    shareText(text) {
      sharing.shareText(text).catch(() => showFailure("Couldn't share this."));
    },
    copyText(text, subject) {
      sharing.copyText(text).then(
        () => showToast({ kind: 'success', message: `${subject} copied` }),
        () => showFailure("Couldn't copy this."),
      );
    },
    printHtml(html) {
      setIsPrinting(true);
      sharing
        .printHtml(html)
        .catch(() => showFailure("Couldn't print this."))
        .finally(() => setIsPrinting(false));
    },
    isPrinting,
  };
}
