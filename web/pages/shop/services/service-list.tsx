import type { PublicService } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { ButtonLink } from '@/components/controls/button';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { usePublicPage } from '@/hooks/data/shop-page';
import { getNewBookingPath } from '@/navigation/paths';
import { ServiceDialog } from './service-dialog';
import { ServiceTerms } from './service-terms';
import { TimetableSummary } from './timetable';
import styles from './service-list.module.css';

const SKELETON_ROW_COUNT = 4;

interface ServiceListProps {
  services: PublicService[];
  /** The person whom each Book link preselects. */
  staffId?: string;
}

/** A row opens the service's details, and its Book link opens the choice of a time. */
export function ServiceList({
  services,
  staffId,
}: ServiceListProps): ReactNode {
  const { slug } = usePublicPage().shop;
  return (
    <ul>
      {services.map((service) => (
        <ServiceRow
          key={service.id}
          service={service}
          bookingPath={getNewBookingPath(slug, {
            serviceId: service.id,
            staffId,
          })}
        />
      ))}
    </ul>
  );
}

export function ServiceListSkeleton(): ReactNode {
  return (
    <Skeleton className={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <div key={index} className={styles.row}>
          <div className={styles.texts}>
            <SkeletonBlock width={150} height={18} />
            <SkeletonBlock width={100} height={14} />
            <SkeletonBlock width={220} height={14} />
          </div>
          <SkeletonBlock width={70} height={44} />
        </div>
      ))}
    </Skeleton>
  );
}

interface ServiceRowProps {
  service: PublicService;
  bookingPath: string;
}

function ServiceRow({ service, bookingPath }: ServiceRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <li className={styles.row}>
      <div className={styles.texts}>
        <button
          type="button"
          aria-haspopup="dialog"
          onClick={() => setIsOpen(true)}
          className={styles.name}
        >
          {service.name}
        </button>
        <ServiceTerms service={service} />
        {service.startTimes.length > 0 && (
          <TimetableSummary service={service} />
        )}
        {service.description && (
          <p className={styles.description}>{service.description}</p>
        )}
      </div>
      <ButtonLink
        to={bookingPath}
        variant="tinted"
        size="small"
        aria-label={`Book ${service.name}`}
        className={styles.book}
      >
        Book
      </ButtonLink>
      {isOpen && (
        <ServiceDialog
          service={service}
          bookingPath={bookingPath}
          onClose={() => setIsOpen(false)}
        />
      )}
    </li>
  );
}
