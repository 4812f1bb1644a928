import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/display/icon-circle';
import styles from './prompt-form.module.css';

interface PromptFormProps {
  icon: LucideIcon;
  title: string;
  message: ReactNode;
  onSubmit: () => void;
  children: ReactNode;
}

/** A centred form that asks for one thing. */
export function PromptForm({
  icon,
  title,
  message,
  onSubmit,
  children,
}: PromptFormProps): ReactNode {
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
      className={styles.form}
    >
      <div className={styles.prompt}>
        <IconCircle icon={icon} size={64} />
        <h2 className={styles.title}>{title}</h2>
        <p>{message}</p>
      </div>
      {children}
    </form>
  );
}
