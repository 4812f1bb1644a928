import { getShopPath, type CustomerBooking } from '@dayline/core';
import { ChevronRight, Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Avatar } from '@/components/display/avatar';
import { IconCircle } from '@/components/display/icon-circle';
import { getPhoneUrl } from '@/services/phone-url';
import styles from './shop-links.module.css';

export function ShopLinks({ shop }: Pick<CustomerBooking, 'shop'>): ReactNode {
  return (
    <div className={styles.links}>
      <Link to={getShopPath(shop.slug)} className={styles.link}>
        <Avatar name={shop.name} size={44} />
        <span className={styles.text}>
          <strong>View the shop</strong>
          Services, hours and reviews
        </span>
        <ChevronRight size={20} />
      </Link>
      {shop.phone && (
        <a href={getPhoneUrl(shop.phone)} className={styles.link}>
          <IconCircle icon={Phone} size={44} />
          <span className={styles.text}>
            <strong>Call the shop</strong>
            {shop.phone}
          </span>
          <ChevronRight size={20} />
        </a>
      )}
    </div>
  );
}
