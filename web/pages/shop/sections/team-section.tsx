import { listOfferedStaffIds } from '@dayline/core';
import type { ReactNode } from 'react';
import { ButtonLink } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import { usePublicPage } from '@/hooks/data/shop-page';
import { getNewBookingPath } from '@/navigation/paths';
import { FoldedText } from '../folded-text';
import styles from './team-section.module.css';

export function TeamSection(): ReactNode {
  const { shop, staff, services } = usePublicPage();
  return (
    <ul className={styles.list}>
      {staff.map(({ id: staffId, displayName, title, bio, photoId }) => (
        <li key={staffId} className={styles.card}>
          <div className={styles.person}>
            <Avatar name={displayName} photoId={photoId} size={52} />
            <div className={styles.texts}>
              <h3>{displayName}</h3>
              {title}
            </div>
            {services.some((service) =>
              listOfferedStaffIds(service).includes(staffId),
            ) && (
              <ButtonLink
                to={getNewBookingPath(shop.slug, { staffId })}
                variant="tinted"
                size="small"
                aria-label={`Book with ${displayName}`}
              >
                Book
              </ButtonLink>
            )}
          </div>
          <FoldedText text={bio} />
        </li>
      ))}
    </ul>
  );
}
