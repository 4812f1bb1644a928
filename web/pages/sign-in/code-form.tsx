import { hasErrorCode, isCodeComplete, SIGN_IN_CODE } from '@dayline/core';
import { MailOpen } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { ErrorNotice, Notice } from '@/components/feedback/notice';
import { useSendCode, useVerifyCode } from '@/hooks/data/sign-in';
import { describeError } from '@/services/error-messages';
import { startSession } from '@/stores/session-store';
import { CodeInput } from './code-input';
import { PromptForm } from './prompt-form';
import { SendCodeError } from './send-code-error';
import styles from './code-form.module.css';

interface CodeFormProps {
  email: string;
  submitLabel: string;
  /** Whether what `onSignedIn` started is still in progress. */
  isFinishing?: boolean;
  onSignedIn: () => void;
  onChangeEmail: () => void;
}

/** Asks for the code that was sent to `email`, and starts the session. */
export function CodeForm({
  email,
  submitLabel,
  isFinishing = false,
  onSignedIn,
  onChangeEmail,
}: CodeFormProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string | null>(null);
  const verifyCode = useVerifyCode();
  const sendCode = useSendCode();
  const isBusy = verifyCode.isPending || isFinishing;
  const isCodeRefused = hasErrorCode(verifyCode.error, 'invalid_code');

  function showCodeError(message: string): void {
    setCodeError(message);
    inputRef.current?.focus();
  }

  function submitCode(submittedCode: string): void {
    if (!isCodeComplete(submittedCode)) {
      showCodeError(`Enter all ${SIGN_IN_CODE.digitCount} digits.`);
      return;
    }
    sendCode.reset();
    verifyCode.mutate(
      { email, code: submittedCode },
      {
        onSuccess({ token }) {
          startSession(token);
          onSignedIn();
        },
        onError(error) {
          if (hasErrorCode(error, 'invalid_code'))
            showCodeError(describeError(error));
        },
      },
    );
  }

  function changeCode(nextCode: string): void {
    if (isBusy || nextCode === code) return;
    setCode(nextCode);
    setCodeError(null);
    if (isCodeComplete(nextCode)) submitCode(nextCode);
  }

  function resendCode(): void {
    verifyCode.reset();
    setCode('');
    setCodeError(null);
    inputRef.current?.focus();
    sendCode.mutate(email);
  }

  return (
    <PromptForm
      icon={MailOpen}
      title="Check your email"
      message={
        <>
          Enter the {SIGN_IN_CODE.digitCount}-digit code we sent to{' '}
          <strong>{email}</strong>
        </>
      }
      onSubmit={() => submitCode(code)}
    >
      <CodeInput
        ref={inputRef}
        code={code}
        error={codeError}
        onChange={changeCode}
      />
      <ErrorNotice error={isCodeRefused ? null : verifyCode.error} />
      <SendCodeError error={sendCode.error} />
      {sendCode.isSuccess && (
        <Notice tone="success">We sent you a new code.</Notice>
      )}
      <Button type="submit" isBusy={isBusy} requiresNetwork>
        {submitLabel}
      </Button>
      <div className={styles.alternatives}>
        <Button
          variant="text"
          size="small"
          disabled={isBusy}
          isBusy={sendCode.isPending}
          requiresNetwork
          onClick={resendCode}
        >
          Send a new code
        </Button>
        <Button
          variant="text"
          size="small"
          disabled={isBusy}
          onClick={onChangeEmail}
        >
          Change email
        </Button>
      </div>
    </PromptForm>
  );
}
