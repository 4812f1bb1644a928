import clsx from 'clsx';
import { MapPin } from 'lucide-react';
import type { ReactNode } from 'react';
import { DetailList, DetailRow } from '@/components/display/detail-list';
import { Photo } from '@/components/display/photo';
import { Page } from '@/components/layout/page';
import { usePublicPage } from '@/hooks/data/shop-page';
import { BOOKING_STEPS, type BookingStep, type Choice } from './choice';
import { ChoiceRows } from './choice-rows';
import styles from './step-page.module.css';

interface StepPageProps {
  step: BookingStep;
  title: string;
  backPath: string;
  choice?: Choice;
  footer?: ReactNode;
  children: ReactNode;
}

/** A step of the booking flow, with its progress and, on a desktop, a summary of `choice`. */
export function StepPage({
  step,
  choice,
  children,
  ...pageProps
}: StepPageProps): ReactNode {
  const stepNumber = BOOKING_STEPS.indexOf(step) + 1;
  return (
    <Page aside={<Summary choice={choice} />} {...pageProps}>
      <div
        role="img"
        aria-label={`Step ${stepNumber} of ${BOOKING_STEPS.length}`}
        className={styles.progress}
      >
        {BOOKING_STEPS.map((name, index) => (
          <span
            key={name}
            className={clsx(
              styles.segment,
              index < stepNumber && styles.reached,
            )}
          />
        ))}
      </div>
      {children}
    </Page>
  );
}

function Summary({ choice }: { choice?: Choice }): ReactNode {
  const { shop, photos } = usePublicPage();
  const cover = photos.find(({ kind }) => kind === 'shop');
  return (
    <section aria-label="Summary">
      {cover && <Photo url={cover.url} alt="" className={styles.cover} />}
      <DetailList isPlain>
        {choice ? (
          <ChoiceRows choice={choice} />
        ) : (
          <DetailRow icon={MapPin} title={shop.name}>
            {shop.addressText}
          </DetailRow>
        )}
      </DetailList>
    </section>
  );
}
