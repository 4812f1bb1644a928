import type { PageAccess, ShopStatus } from '@dayline/core';
import type { IconName } from '@/components/display/icon';
import type { Tone } from '@/theme';

interface AccessDescription {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

const DESCRIPTION_BY_ACCESS: Record<PageAccess, AccessDescription> = {
  public: {
    tone: 'primary',
    icon: 'check',
    title: 'Your page is live',
    message: 'Anyone can open it and book.',
  },
  code_required: {
    tone: 'indigo',
    icon: 'lock',
    title: 'Customers need a code',
    message: 'Your link asks for an access code before it shows your page.',
  },
  no_active_code: {
    tone: 'warning',
    icon: 'alert-triangle',
    title: 'Nobody can open your page',
    message: 'Your link asks for an access code, and none is active.',
  },
  unpublished: {
    tone: 'warning',
    icon: 'flag',
    title: "Your page isn't live",
    message: "Your link won't work until you publish your shop.",
  },
};

const SUSPENDED_DESCRIPTION: AccessDescription = {
  tone: 'danger',
  icon: 'alert-triangle',
  title: 'This shop is suspended',
  message: "Your page is hidden, and your link won't work.",
};

/** Says who can reach the public page, and what the booking link does. */
export function describeAccess(
  access: PageAccess,
  shopStatus: ShopStatus,
): AccessDescription {
  return shopStatus === 'suspended'
    ? SUSPENDED_DESCRIPTION
    : DESCRIPTION_BY_ACCESS[access];
}
