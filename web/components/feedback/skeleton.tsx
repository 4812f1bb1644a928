import type { CSSProperties, ReactNode } from 'react';
import styles from './skeleton.module.css';

/** Stacks its blocks, unless `className` lays them out. */
export function Skeleton({
  className = styles.stack,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <div role="status" aria-label="Loading" className={className}>
      {children}
    </div>
  );
}

export function SkeletonBlock(
  size: Pick<
    CSSProperties,
    'width' | 'height' | 'aspectRatio' | 'borderRadius'
  >,
): ReactNode {
  return <div className={styles.block} style={size} />;
}
