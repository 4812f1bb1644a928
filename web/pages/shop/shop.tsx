import type { ReactNode } from 'react';
import { usePublicPage } from '@/hooks/data/shop-page';
import { BookingBar } from './booking-panel/booking-bar';
import { BookingPolicies } from './booking-panel/booking-policies';
import { CoverGallery } from './header/cover-gallery';
import { ShopSummary } from './header/shop-summary';
import { ShopSections } from './sections/shop-sections';
import { ShopFrame } from './shop-frame';

export function ShopPage(): ReactNode {
  const { shop, services } = usePublicPage();
  return (
    <ShopFrame
      documentTitle={shop.name}
      cover={<CoverGallery />}
      summary={<ShopSummary />}
      footer={
        services.length > 0 && (
          <>
            <BookingBar />
            <BookingPolicies />
          </>
        )
      }
    >
      <ShopSections />
    </ShopFrame>
  );
}
