import type { PublicService } from '@dayline/core';
import type { ReactNode } from 'react';
import { ButtonLink } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import { Dialog } from '@/components/layout/dialog';
import { usePublicPage } from '@/hooks/data/shop-page';
import { PhotoButtons } from '../photo-buttons';
import { ServiceTerms } from './service-terms';
import { Timetable } from './timetable';
import styles from './service-dialog.module.css';

interface ServiceDialogProps {
  service: PublicService;
  bookingPath: string;
  onClose: () => void;
}

export function ServiceDialog({
  service,
  bookingPath,
  onClose,
}: ServiceDialogProps): ReactNode {
  const page = usePublicPage();
  const photos = page.photos.filter(({ targetId }) => targetId === service.id);
  const staff = page.staff.filter(({ id }) => service.staffIds.includes(id));
  return (
    <Dialog title={service.name} onClose={onClose}>
      <ServiceTerms service={service} />
      {service.description && (
        <p className={styles.description}>{service.description}</p>
      )}
      {photos.length > 0 && (
        <PhotoButtons
          photos={photos}
          isFullSize={photos.length === 1}
          className={styles.photos}
        />
      )}
      {service.startTimes.length > 0 ? (
        <Timetable service={service} />
      ) : (
        <>
          <h3>With</h3>
          <ul className={styles.staff}>
            {staff.map(({ id, displayName, photoId }) => (
              <li key={id} className={styles.member}>
                <Avatar name={displayName} photoId={photoId} size={32} />
                {displayName}
              </li>
            ))}
          </ul>
        </>
      )}
      <ButtonLink to={bookingPath}>Choose a time</ButtonLink>
    </Dialog>
  );
}
