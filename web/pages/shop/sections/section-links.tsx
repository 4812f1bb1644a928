import { useSyncExternalStore, type MouseEvent, type ReactNode } from 'react';
import styles from './section-links.module.css';

/** A section is the current one once its top is this near the top of the viewport. */
const CURRENT_OFFSET_PX = 140;

/** Stays at the top of the viewport and marks the section in view. Each title is the id of a section. */
export function SectionLinks({ titles }: { titles: string[] }): ReactNode {
  const currentTitle = useSyncExternalStore(subscribeToScroll, () =>
    findCurrentTitle(titles),
  );
  return (
    <nav aria-label="Sections" className={styles.links}>
      {titles.map((title) => (
        <a
          key={title}
          href={`#${title}`}
          aria-current={title === currentTitle}
          onClick={(event) => openSection(event, title)}
          className={styles.link}
        >
          {title}
        </a>
      ))}
    </nav>
  );
}

function subscribeToScroll(listener: () => void): () => void {
  addEventListener('scroll', listener);
  return () => removeEventListener('scroll', listener);
}

function findCurrentTitle(titles: string[]): string | undefined {
  // The last section may be too short to reach the top.
  const remainingPx =
    document.documentElement.scrollHeight - innerHeight - scrollY;
  if (scrollY > 0 && remainingPx < 1) return titles.at(-1);

  const reachedTitles = titles.filter((title) => {
    const section = document.getElementById(title);
    return section && section.getBoundingClientRect().top < CURRENT_OFFSET_PX;
  });
  return reachedTitles.at(-1) ?? titles[0];
}

/** Unlike the link's default action, this adds no history entry, so Back leaves the page. */
function openSection(event: MouseEvent, title: string): void {
  event.preventDefault();
  const section = document.getElementById(title);
  const isMotionReduced = matchMedia('(prefers-reduced-motion)').matches;
  section?.focus({ preventScroll: true });
  section?.scrollIntoView({ behavior: isMotionReduced ? 'auto' : 'smooth' });
}
