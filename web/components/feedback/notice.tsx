import { CircleAlert, Info } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeError } from '@/services/error-messages';
import type { Tone } from '@/theme/tone';
import styles from './notice.module.css';

interface NoticeProps {
  tone?: Tone;
  children: ReactNode;
}

export function Notice({ tone = 'primary', children }: NoticeProps): ReactNode {
  const Icon = tone === 'danger' ? CircleAlert : Info;
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      data-tone={tone}
      className={styles.notice}
    >
      <Icon size={20} />
      <div>{children}</div>
    </div>
  );
}

/** Says why a request failed. Renders nothing for a null `error`. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="danger">{describeError(error)}</Notice>;
}
