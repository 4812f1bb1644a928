import { useState } from 'react';

interface SavedSwitchOptions {
  savedValue: boolean;
  isSaving: boolean;
  saveValue: (value: boolean) => void;
}

interface SavedSwitch {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** For a `Switch` that saves at once. It shows the requested value only during the save, so a failure moves it back. */
export function useSavedSwitch({
  savedValue,
  isSaving,
  saveValue,
}: SavedSwitchOptions): SavedSwitch {
  const [requestedValue, setRequestedValue] = useState(savedValue);
  return {
    value: isSaving ? requestedValue : savedValue,
    onChange(value) {
      if (isSaving) return;
      setRequestedValue(value);
      saveValue(value);
    },
  };
}
