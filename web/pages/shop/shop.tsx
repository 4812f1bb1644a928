import { Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { ButtonLink } from '@/components/controls/button';
import { usePublicPage } from '@/hooks/data/shop-page';
import { getPhoneUrl } from '@/services/phone-url';
import { BookingBar } from './booking-panel/booking-bar';
import { BookingPolicies } from './booking-panel/booking-policies';
import { CoverGallery } from './header/cover-gallery';
import { ShopSummary } from './header/shop-summary';
import { ShopSections } from './sections/shop-sections';
import { ShopFrame } from './shop-frame';

export function ShopPage(): ReactNode {
  const { shop, services } = usePublicPage();
  const bookingPanel = (
    <>
      <BookingBar />
      <BookingPolicies />
    </>
  );
  const callLink = shop.phone && (
    <ButtonLink to={getPhoneUrl(shop.phone)} icon={Phone}>
      Call the shop
    </ButtonLink>
  );
  return (
    <ShopFrame
      documentTitle={shop.name}
      cover={<CoverGallery />}
      summary={<ShopSummary />}
      footer={services.length > 0 ? bookingPanel : callLink}
    >
      <ShopSections />
    </ShopFrame>
  );
}
