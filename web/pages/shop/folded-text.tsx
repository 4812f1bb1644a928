import clsx from 'clsx';
import { useCallback, useState, type ReactNode } from 'react';
import styles from './folded-text.module.css';

/** A paragraph that, if it is long, shows its first lines and Read more. */
export function FoldedText({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [isTruncated, setIsTruncated] = useState(false);
  const observeTruncation = useCallback((paragraph: HTMLParagraphElement) => {
    const observer = new ResizeObserver(() =>
      setIsTruncated(paragraph.scrollHeight > paragraph.clientHeight),
    );
    observer.observe(paragraph);
    return () => observer.disconnect();
  }, []);

  if (text === '') return null;
  return (
    <div>
      <p
        ref={observeTruncation}
        dir="auto"
        className={clsx(styles.text, !isExpanded && styles.folded)}
      >
        {text}
      </p>
      {(isTruncated || isExpanded) && (
        <button
          type="button"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
          className={styles.toggle}
        >
          {isExpanded ? 'Show less' : 'Read more'}
        </button>
      )}
    </div>
  );
}
