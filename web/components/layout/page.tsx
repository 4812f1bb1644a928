import clsx from 'clsx';
import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconLink } from '../controls/icon-button';
import { Columns, type ColumnsProps } from './columns';
import { Main } from './main';
import { SiteHeader } from './site-header';
import styles from './page.module.css';

interface PageProps extends ColumnsProps {
  title: string;
  backPath: string;
  /** An icon button at the end of the title bar. */
  action?: ReactNode;
  /** One narrow column on a desktop too. */
  isNarrow?: boolean;
}

/** A page under a title bar with a back arrow. */
export function Page({
  title,
  backPath,
  action,
  isNarrow = false,
  ...columnsProps
}: PageProps): ReactNode {
  return (
    <>
      <SiteHeader isDesktopOnly />
      <Main
        documentTitle={title}
        className={clsx(styles.page, isNarrow && styles.narrow)}
      >
        <div className={styles.titleBar}>
          <IconLink to={backPath} icon={ArrowLeft} label="Back" />
          <h1 className={styles.title}>{title}</h1>
          {action}
        </div>
        <Columns {...columnsProps} />
      </Main>
    </>
  );
}
