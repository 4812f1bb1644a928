import { sendCodeSchema, SIGN_IN_CODE } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { TextField } from '@/components/forms/text-field';
import { useSendCode } from '@/hooks/data/account';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { describeError } from '@/services/error-messages';
import { useColors } from '@/theme';
import { useStyles } from './step-styles';

const FAILURE_TITLE = "Couldn't send the code";

interface EmailStepProps {
  /** Empty unless the user came back to correct the address. */
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const form = useZodForm(sendCodeSchema, { email: initialEmail });
  const sendCode = useSendCode();
  const [isServerUnavailable, setIsServerUnavailable] = useState(false);

  function submitEmail(): void {
    setIsServerUnavailable(false);
    submitForm(form, (request) =>
      sendCode.save(request, {
        onSuccess: () => onCodeSent(request.email),
        onRefusal: {
          invalid_request: () =>
            form.setError('email', {
              message:
                "This address doesn't receive email. Check the spelling.",
            }),
          rate_limited: (error) =>
            form.setError('email', { message: describeError(error) }),
          unavailable() {
            setIsServerUnavailable(true);
            AccessibilityInfo.announceForAccessibility(FAILURE_TITLE);
          },
        },
        onRetry: submitEmail,
        failureMessage: `${FAILURE_TITLE}.`,
      }),
    );
  }

  return (
    <View style={styles.step}>
      <View style={styles.group}>
        <Text variant="title" role="heading" isDense>
          Sign in or sign up
        </Text>
        <Text color={colors.secondary}>
          We'll email you a {SIGN_IN_CODE.digitCount}-digit code. There's no
          password to remember.
        </Text>
      </View>
      <TextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={submitEmail}
      />
      {isServerUnavailable && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={FAILURE_TITLE}
          message="The problem is on our side. Try again in a few minutes."
        />
      )}
      <Button
        label="Send code"
        requiresNetwork
        isLoading={sendCode.isSaving}
        onPress={submitEmail}
      />
    </View>
  );
}
