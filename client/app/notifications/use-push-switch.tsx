import { OpenSettingsSheet } from '@/components/sheets/open-settings-sheet';
import { useSavePushChoice } from '@/hooks/data/push';
import { useSheet } from '@/hooks/use-sheet';

interface PushSwitch {
  changePush: (isOn: boolean) => void;
  isSaving: boolean;
}

/** Turns push on or off for this phone, and explains a refused permission. */
export function usePushSwitch(onTurnedOn?: () => void): PushSwitch {
  const { openSheet } = useSheet();
  const { save, isSaving } = useSavePushChoice();

  function explainRefusal(): void {
    openSheet(
      <OpenSettingsSheet
        title="Allow notifications"
        message="Dayline needs your permission to tell you about new bookings, messages and reviews. Turn on notifications in Settings, then come back."
      />,
    );
  }

  function changePush(isOn: boolean): void {
    save(isOn, {
      failureMessage: `Couldn't turn ${isOn ? 'on' : 'off'} push notifications.`,
      onSuccess(status) {
        if (status === 'blocked') explainRefusal();
        if (status === 'on') onTurnedOn?.();
      },
    });
  }

  return { changePush, isSaving };
}
