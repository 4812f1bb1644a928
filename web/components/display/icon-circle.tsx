import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '@/theme/tone';
import styles from './icon-circle.module.css';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon: Icon,
  tone = 'primary',
  size = 72,
}: IconCircleProps): ReactNode {
  return (
    <span
      data-tone={tone}
      className={styles.circle}
      style={{ width: size, height: size }}
    >
      <Icon size={size * 0.45} />
    </span>
  );
}
