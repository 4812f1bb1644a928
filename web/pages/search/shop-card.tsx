import {
  getShopPath,
  LABEL_BY_CATEGORY,
  type ShopListing,
} from '@dayline/core';
import { MapPin } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Photo } from '@/components/display/photo';
import { SkeletonBlock } from '@/components/feedback/skeleton';
import { PlainCover } from '../shop/header/plain-cover';
import { RatingLine } from '../shop/header/rating-line';
import { IconLine } from '../shop/icon-line';
import styles from './shop-card.module.css';

export function ShopCard({ shop }: { shop: ShopListing }): ReactNode {
  return (
    <li className={styles.card}>
      <div className={styles.cover}>
        {shop.cover ? (
          <Photo
            url={shop.cover.thumbnailUrl}
            srcSet={`${shop.cover.url} 2x`}
            alt=""
            className={styles.photo}
          />
        ) : (
          <PlainCover shopName={shop.name} />
        )}
      </div>
      {shop.category !== 'other' && (
        <p className={styles.category}>{LABEL_BY_CATEGORY[shop.category]}</p>
      )}
      <div className={styles.texts}>
        <h3>
          <Link to={getShopPath(shop.slug)} className={styles.link}>
            {shop.name}
          </Link>
        </h3>
        <RatingLine rating={shop.rating} />
        {shop.addressText && (
          <IconLine icon={MapPin}>{shop.addressText}</IconLine>
        )}
      </div>
    </li>
  );
}

export function ShopCardSkeleton(): ReactNode {
  return (
    <div className={styles.card}>
      <div className={styles.cover}>
        <SkeletonBlock height="100%" borderRadius={0} />
      </div>
      <div className={styles.texts}>
        <SkeletonBlock width="45%" height={22} />
        <SkeletonBlock width="65%" height={20} />
        <SkeletonBlock width="55%" height={20} />
      </div>
    </div>
  );
}
