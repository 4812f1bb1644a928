import type { PublicPhoto } from '@dayline/core';
import { usePhotos } from '@/hooks/data/photos';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';

export interface PhotoDescription {
  /** The name of the service or the staff member in `targetId`. */
  targetName: string | undefined;
  isCover: boolean;
  isProfilePhoto: boolean;
}

export function useDescribePhoto(): (photo: PublicPhoto) => PhotoDescription {
  const { data: shopPhotos = [] } = usePhotos('shop');
  const { data: services = [] } = useServices();
  const { data: staff = [] } = useStaff();
  return (photo) => {
    const service = services.find(({ id }) => id === photo.targetId);
    const member = staff.find(({ id }) => id === photo.targetId);
    return {
      targetName: service?.name ?? member?.displayName,
      isCover: shopPhotos[0]?.id === photo.id,
      isProfilePhoto: member?.photoId === photo.id,
    };
  };
}
