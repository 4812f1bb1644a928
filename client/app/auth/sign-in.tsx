import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/layout/screen';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { Hero } from './hero';
import { useStyles } from './sign-in-styles';

/** Fits the field's message and the buttons under it between the caret and the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 190;

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState('');

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setStep('code');
  }

  return (
    <Screen
      header={
        <View style={[styles.statusBarBackground, { height: insets.top }]} />
      }
    >
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <Hero />
        <View style={styles.form}>
          {step === 'email' ? (
            <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
          ) : (
            <CodeStep email={email} onChangeEmail={() => setStep('email')} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
