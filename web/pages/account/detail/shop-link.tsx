import { getShopPath, type CustomerBooking } from '@dayline/core';
import { ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Avatar } from '@/components/display/avatar';
import styles from './shop-link.module.css';

export function ShopLink({ shop }: Pick<CustomerBooking, 'shop'>): ReactNode {
  return (
    <Link to={getShopPath(shop.slug)} className={styles.link}>
      <Avatar name={shop.name} size={40} />
      <span className={styles.text}>
        <strong>View the shop</strong>
        Services, hours and contact
      </span>
      <ChevronRight size={20} />
    </Link>
  );
}
