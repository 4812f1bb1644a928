import type { ReactNode } from 'react';
import styles from './navigation-progress.module.css';

/** Shows while the code of the next page downloads. */
export function NavigationProgress(): ReactNode {
  return (
    <div role="status" aria-label="Loading the page" className={styles.bar} />
  );
}
