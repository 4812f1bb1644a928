import { useEffect } from 'react';

/** Has the browser ask before it closes or reloads the tab. */
export function useUnloadWarning(hasUnsavedData: boolean): void {
  useEffect(() => {
    if (!hasUnsavedData) return;
    const requestConfirmation = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', requestConfirmation);
    return () => removeEventListener('beforeunload', requestConfirmation);
  }, [hasUnsavedData]);
}
