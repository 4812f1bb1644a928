import { isCodeComplete, SIGN_IN_CODE } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { FieldError } from '@/components/forms/field-frame';
import { useSignIn } from '@/hooks/data/account';
import { describeError } from '@/services/error-messages';
import { useColors } from '@/theme';
import { useHardwareBack } from '@/hooks/device/use-hardware-back';
import { CodeInput } from './code-input';
import { ResendCode } from './resend-code';
import { useStyles } from './step-styles';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [hasFailedAttempt, setHasFailedAttempt] = useState(false);
  useHardwareBack(onChangeEmail);

  function submitCode(completeCode: string): void {
    signIn.save(
      { email, code: completeCode },
      {
        onRefusal: {
          invalid_code(error) {
            setErrorMessage(describeError(error));
            setHasFailedAttempt(true);
          },
        },
        failureMessage: "Couldn't sign you in. Your code is still here.",
      },
    );
  }

  function changeCode(nextCode: string): void {
    // The boxes keep showing the code that the server is checking.
    if (signIn.isSaving) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (isCodeComplete(nextCode)) submitCode(nextCode);
  }

  function resetCode(): void {
    changeCode('');
    setHasFailedAttempt(false);
  }

  return (
    <View style={styles.step}>
      <View style={styles.group}>
        <Text variant="title" role="heading" isDense>
          Check your email
        </Text>
        <View>
          <Text color={colors.secondary} isDense>
            We sent a {SIGN_IN_CODE.digitCount}-digit code to
          </Text>
          <View style={styles.recipient}>
            <Text variant="row" isDense style={styles.email}>
              {email}
            </Text>
            <Button
              variant="text"
              label="Change"
              accessibilityLabel="Change email"
              onPress={onChangeEmail}
            />
          </View>
        </View>
      </View>
      <View style={styles.group}>
        <CodeInput
          code={code}
          isInvalid={errorMessage !== null}
          onChange={changeCode}
        />
        {errorMessage !== null && <FieldError message={errorMessage} />}
      </View>
      <View style={styles.group}>
        <Button
          label="Sign in"
          requiresNetwork
          isDisabled={!isCodeComplete(code) || errorMessage !== null}
          isLoading={signIn.isSaving}
          onPress={() => submitCode(code)}
        />
        <ResendCode
          email={email}
          skipsCountdown={hasFailedAttempt}
          onCodeSent={resetCode}
        />
      </View>
    </View>
  );
}
