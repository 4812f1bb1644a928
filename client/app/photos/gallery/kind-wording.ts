import type { PhotoKind } from '@dayline/core';
import type { IconName } from '@/components/display/icon';

interface KindWording {
  label: string;
  heading: string;
  emptyState: { icon: IconName; title: string; message: string };
}

export const WORDING_BY_KIND: Record<PhotoKind, KindWording> = {
  shop: {
    label: 'Shop',
    heading: 'Your shop',
    emptyState: {
      icon: 'camera',
      title: 'No shop photos yet',
      message: "Add a photo of your shop. It's the first thing customers see.",
    },
  },
  service: {
    label: 'Services',
    heading: 'Your services',
    emptyState: {
      icon: 'scissors',
      title: 'No service photos yet',
      message: 'A photo beside a service helps customers pick the right one.',
    },
  },
  staff: {
    label: 'Staff',
    heading: 'Your team',
    emptyState: {
      icon: 'users',
      title: 'No staff photos yet',
      message:
        "Each person's first photo becomes the profile photo that customers see.",
    },
  },
  work: {
    label: 'Work',
    heading: 'Finished work',
    emptyState: {
      icon: 'image',
      title: 'No work photos yet',
      message: 'Photos of finished work show customers what to expect.',
    },
  },
};
