import {
  getShopPath,
  listOfferedStaffIds,
  type PublicStaffMember,
} from '@dayline/core';
import { Scissors } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { ButtonLink } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import { EmptyState } from '@/components/feedback/empty-state';
import { Notice } from '@/components/feedback/notice';
import { usePublicPage } from '@/hooks/data/shop-page';
import { getNewBookingPath } from '@/navigation/paths';
import { ServiceList } from '../shop/services/service-list';
import { StepPage } from './step-page';
import { useChoice } from './use-choice';
import styles from './service-step.module.css';

export default function ServiceStep(): ReactNode {
  const { shop, services, staff } = usePublicPage();
  const [query] = useSearchParams();
  const isServiceUnknown = useChoice() === null && query.has('service');
  const staffId = query.get('staff') ?? '';
  const staffMember = staff.find(({ id }) => id === staffId);
  const staffServices = services.filter((service) =>
    listOfferedStaffIds(service).includes(staffId),
  );

  return (
    <StepPage
      step="services"
      title="Choose a service"
      backPath={getShopPath(shop.slug)}
    >
      {isServiceUnknown && (
        <Notice tone="warning">That service is no longer offered.</Notice>
      )}
      {staffMember && staffServices.length > 0 ? (
        <>
          <StaffRow staffMember={staffMember} />
          <ServiceList services={staffServices} staffId={staffId} />
        </>
      ) : (
        <AllServices />
      )}
    </StepPage>
  );
}

function StaffRow({
  staffMember: { displayName, photoId },
}: {
  staffMember: PublicStaffMember;
}): ReactNode {
  const { shop } = usePublicPage();
  return (
    <div className={styles.staff}>
      <Avatar name={displayName} photoId={photoId} size={44} />
      <h2 className={styles.staffName}>With {displayName}</h2>
      <ButtonLink
        to={getNewBookingPath(shop.slug)}
        replace
        variant="outline"
        size="small"
      >
        All services
      </ButtonLink>
    </div>
  );
}

function AllServices(): ReactNode {
  const { shop, services } = usePublicPage();
  if (services.length > 0) return <ServiceList services={services} />;
  return (
    <EmptyState
      icon={Scissors}
      tone="neutral"
      title="Nothing to book right now"
      message={`${shop.name} has no services that can be booked online.`}
    >
      <ButtonLink to={getShopPath(shop.slug)} variant="tinted">
        Back to the shop
      </ButtonLink>
    </EmptyState>
  );
}
