import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '@/theme/tone';
import { IconCircle } from '../display/icon-circle';
import styles from './empty-state.module.css';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  titleTag?: 'h1' | 'h2' | 'h3';
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  titleTag: Title = 'h2',
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <div className={styles.state}>
      <IconCircle icon={icon} tone={tone} />
      <Title className={styles.title}>{title}</Title>
      <p className={styles.message}>{message}</p>
      {children}
    </div>
  );
}
