import { hasErrorCode, LENGTH_BOUNDS, normalizeCode } from '@dayline/core';
import { LockKeyhole } from 'lucide-react';
import { useState, type FormEvent, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/controls/text-field';
import { ErrorNotice } from '@/components/feedback/notice';
import { MessagePage } from '@/components/layout/message-page';
import { useEnterAccessCode, usePageLocator } from '@/hooks/data/shop-page';
import { describeError } from '@/services/error-messages';
import { useIsAccessRevoked } from '@/stores/access-code-store';
import styles from './access-code.module.css';

/** Does without `useZodForm`, which would add zod and react-hook-form to the shop page's download. */
export function AccessCodePage(): ReactNode {
  const isRevoked = useIsAccessRevoked(usePageLocator().slug);
  const { mutate: enterCode, isPending, error } = useEnterAccessCode();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string>();

  function submitCode(event: FormEvent): void {
    event.preventDefault();
    const code = normalizeCode(text);
    if (code === '') return setFieldError('Enter your access code.');
    setFieldError(undefined);
    enterCode(code, {
      onError: (refusal) => {
        if (hasErrorCode(refusal, 'invalid_code'))
          setFieldError(describeError(refusal));
      },
    });
  }

  return (
    <MessagePage
      icon={LockKeyhole}
      title="This shop is private"
      message={
        isRevoked
          ? 'Your access code no longer works. Ask the shop for a new one.'
          : "Enter the code the shop gave you. We'll remember it on this device."
      }
    >
      <form onSubmit={submitCode} className={styles.form}>
        <TextField
          label="Access code"
          error={fieldError}
          value={text}
          onChange={({ target }) => {
            setText(target.value);
            setFieldError(undefined);
          }}
          maxLength={LENGTH_BOUNDS.enteredCode.max}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect="off"
          spellCheck={false}
          enterKeyHint="go"
        />
        {!hasErrorCode(error, 'invalid_code') && <ErrorNotice error={error} />}
        <Button type="submit" requiresNetwork isBusy={isPending}>
          Continue
        </Button>
      </form>
    </MessagePage>
  );
}
