import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { useSendCode } from '@/hooks/data/account';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStyles } from './step-styles';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeProps {
  email: string;
  /** Offers the button before the countdown has ended. */
  skipsCountdown: boolean;
  onCodeSent: () => void;
}

export function ResendCode({
  email,
  skipsCountdown,
  onCodeSent,
}: ResendCodeProps): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const sendCode = useSendCode();
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);

  function resendCode(): void {
    sendCode.save(
      { email },
      {
        onSuccess() {
          restartCountdown();
          onCodeSent();
          showToast({ kind: 'success', message: 'We sent you a new code' });
        },
        failureMessage: "Couldn't send a new code.",
      },
    );
  }

  if (remainingSeconds > 0 && !skipsCountdown) {
    return (
      <View style={styles.countdown}>
        <Text variant="detail" align="center" isTabular>
          Send a new code in 0:{String(remainingSeconds).padStart(2, '0')}
        </Text>
      </View>
    );
  }
  return (
    <Button
      variant="text"
      size="small"
      label="Send a new code"
      requiresNetwork
      isLoading={sendCode.isSaving}
      onPress={resendCode}
    />
  );
}
