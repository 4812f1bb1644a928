import type { ReactNode } from 'react';
import styles from './shop-quote.module.css';

/** Text that the shop wrote. */
export function ShopQuote({
  title,
  text,
}: {
  title: string;
  text: string;
}): ReactNode {
  return (
    <figure className={styles.quote}>
      <figcaption>
        <strong>{title}</strong>
      </figcaption>
      <p dir="auto">{text}</p>
    </figure>
  );
}
