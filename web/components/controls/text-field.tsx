import { useId, type ComponentProps, type ReactNode } from 'react';
import styles from './text-field.module.css';

interface FieldProps {
  label: string;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

interface ControlProps {
  id: string;
  className?: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  ...inputProps
}: FieldProps & ComponentProps<'input'>): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      {(controlProps) => <input {...controlProps} {...inputProps} />}
    </FieldFrame>
  );
}

export function TextAreaField({
  label,
  hint,
  error,
  isOptional,
  ...textAreaProps
}: FieldProps & ComponentProps<'textarea'>): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      {(controlProps) => (
        <textarea rows={4} {...controlProps} {...textAreaProps} />
      )}
    </FieldFrame>
  );
}

function FieldFrame({
  label,
  hint,
  error,
  isOptional,
  children: renderControl,
}: FieldProps & { children: (props: ControlProps) => ReactNode }): ReactNode {
  const id = useId();
  const messageId = useId();
  return (
    <div className={styles.field}>
      <label htmlFor={id} className={styles.label}>
        {label}
        {isOptional && <span className={styles.optional}> (optional)</span>}
      </label>
      {renderControl({
        id,
        className: styles.control,
        'aria-invalid': Boolean(error),
        'aria-describedby': messageId,
      })}
      <p
        id={messageId}
        aria-live="polite"
        className={error ? styles.error : styles.hint}
      >
        {error ?? hint}
      </p>
    </div>
  );
}
