import type { ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from '../feedback/empty-state';
import { Main } from './main';
import { SiteHeader } from './site-header';
import styles from './message-page.module.css';

/** A whole page that says one thing and offers the next step. */
export function MessagePage(
  props: Omit<EmptyStateProps, 'titleTag'>,
): ReactNode {
  return (
    <>
      <SiteHeader />
      <Main documentTitle={props.title} className={styles.page}>
        <EmptyState titleTag="h1" {...props} />
      </Main>
    </>
  );
}
