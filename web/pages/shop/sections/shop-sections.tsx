import type { PublicPage } from '@dayline/core';
import { Scissors } from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { usePublicPage } from '@/hooks/data/shop-page';
import { PhotoButtons } from '../photo-buttons';
import { ReviewsSection } from '../reviews/reviews-section';
import { ServiceList } from '../services/service-list';
import { AboutSection } from './about-section';
import { SectionLinks } from './section-links';
import { TeamSection } from './team-section';
import styles from './shop-sections.module.css';

interface Section {
  /** Also the id of its element. */
  title: string;
  content: ReactNode;
}

export function ShopSections(): ReactNode {
  const sections = listSections(usePublicPage());
  return (
    <div>
      <SectionLinks titles={sections.map(({ title }) => title)} />
      {sections.map(({ title, content }, index) => (
        <section
          key={title}
          id={title}
          aria-label={title}
          tabIndex={-1}
          className={styles.section}
        >
          {/* The first link is directly above the first section, and names it. */}
          <h2 className={index === 0 ? 'visually-hidden' : styles.title}>
            {title}
          </h2>
          {content}
        </section>
      ))}
    </div>
  );
}

/** Omits the sections that the shop has nothing for. */
function listSections({
  services,
  staff,
  photos,
  reviews,
}: PublicPage): Section[] {
  const workPhotos = photos.filter(({ kind }) => kind === 'work');
  return [
    {
      title: 'Services',
      content:
        services.length > 0 ? (
          <ServiceList services={services} />
        ) : (
          <NoServices />
        ),
    },
    { title: 'Team', content: staff.length > 0 && <TeamSection /> },
    {
      title: 'Work',
      content: workPhotos.length > 0 && (
        <PhotoButtons photos={workPhotos} className={styles.workPhotos} />
      ),
    },
    { title: 'Reviews', content: reviews.length > 0 && <ReviewsSection /> },
    { title: 'About', content: <AboutSection /> },
  ].filter(({ content }) => content);
}

function NoServices(): ReactNode {
  return (
    <EmptyState
      icon={Scissors}
      titleTag="h3"
      title="Nothing to book online right now"
      message="Check back soon, or ask the shop directly."
    />
  );
}
