import { useSheet } from '@/hooks/use-sheet';
import { AccessCodeFormSheet } from './access-code-form-sheet';
import { AccessCodeSheet } from './access-code-sheet';

/** Returns a function that opens the form of a new access code, and then the saved code for sharing. */
export function useAddAccessCode(): () => void {
  const { openSheet } = useSheet();
  return function addAccessCode() {
    openSheet(
      <AccessCodeFormSheet
        onSaved={(accessCode) =>
          openSheet(<AccessCodeSheet accessCode={accessCode} />)
        }
      />,
    );
  };
}
