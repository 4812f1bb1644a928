import { CircleAlert, CircleCheck, Info, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';
import { describeError } from '@/services/error-messages';
import type { Tone } from '@/theme/tone';
import styles from './notice.module.css';

const ICON_BY_TONE: Partial<Record<Tone, LucideIcon>> = {
  danger: CircleAlert,
  success: CircleCheck,
};

interface NoticeProps {
  tone?: Tone;
  children: ReactNode;
}

export function Notice({ tone = 'primary', children }: NoticeProps): ReactNode {
  const Icon = ICON_BY_TONE[tone] ?? Info;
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

/** The next step, at the end of a notice's text. */
export function NoticeLink(props: LinkProps): ReactNode {
  return <Link className={styles.link} {...props} />;
}

/** Says why a request failed. Renders nothing for a null `error`. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="danger">{describeError(error)}</Notice>;
}
