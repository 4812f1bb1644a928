import type { PublicService } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { ButtonLink } from '@/components/controls/button';
import { usePublicPage } from '@/hooks/data/shop-page';
import { getNewBookingPath } from '@/navigation/paths';
import { ServiceDialog } from './service-dialog';
import { ServiceTerms } from './service-terms';
import { TimetableSummary } from './timetable';
import styles from './service-list.module.css';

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
