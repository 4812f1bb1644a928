import { useEffect, type ReactNode } from 'react';

interface MainProps {
  documentTitle: string;
  className?: string;
  children: ReactNode;
}

/** The content of a page, which takes the focus after a navigation. */
export function Main({
  documentTitle,
  className,
  children,
}: MainProps): ReactNode {
  useEffect(() => {
    document.title = `${documentTitle} · Dayline`;
  }, [documentTitle]);

  return (
    <main tabIndex={-1} className={className}>
      {children}
    </main>
  );
}
