import { getNextCode, SIGN_IN_CODE } from '@dayline/core';
import clsx from 'clsx';
import { useId, type ReactNode, type Ref } from 'react';
import styles from './code-input.module.css';

const { digitCount } = SIGN_IN_CODE;

interface CodeInputProps {
  ref: Ref<HTMLInputElement>;
  code: string;
  error: string | null;
  onChange: (code: string) => void;
}

/** A box per digit, under one transparent input that takes typing, paste and autofill. */
export function CodeInput({
  ref,
  code,
  error,
  onChange,
}: CodeInputProps): ReactNode {
  const errorId = useId();
  const activeIndex = Math.min(code.length, digitCount - 1);

  return (
    <div>
      <div className={styles.boxes}>
        <input
          ref={ref}
          aria-label="Sign-in code"
          aria-invalid={error !== null}
          aria-describedby={errorId}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          value={code}
          onChange={({ target }) => onChange(getNextCode(code, target.value))}
          className={styles.input}
        />
        {Array.from({ length: digitCount }, (_, index) => (
          <span
            key={index}
            aria-hidden
            className={clsx(styles.box, index === activeIndex && styles.active)}
          >
            {code[index]}
          </span>
        ))}
      </div>
      <p id={errorId} aria-live="polite" className={styles.error}>
        {error}
      </p>
    </div>
  );
}
