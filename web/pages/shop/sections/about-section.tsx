import {
  describeDayHours,
  getWeekday,
  listHoursExceptions,
  listWeekdays,
} from '@dayline/core';
import { Globe, MapPin, Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { DetailList, DetailRow } from '@/components/display/detail-list';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { getPhoneUrl } from '@/services/phone-url';
import { getForeignTimezoneName } from '@/services/timezone-name';
import { FIRST_WEEKDAY } from '../first-weekday';
import { FoldedText } from '../folded-text';
import { IconLine } from '../icon-line';
import styles from './about-section.module.css';

export function AboutSection(): ReactNode {
  const { description, addressText, phone } = usePublicPage().shop;
  return (
    <div className={styles.about}>
      <FoldedText text={description} />
      <div className={styles.groups}>
        <OpeningHours />
        {(addressText || phone) && (
          <div className={styles.group}>
            <h3>Contact</h3>
            <DetailList>
              {addressText && <DetailRow icon={MapPin} title={addressText} />}
              {phone && (
                <DetailRow
                  icon={Phone}
                  title={
                    <a href={getPhoneUrl(phone)} className={styles.phone}>
                      {phone}
                    </a>
                  }
                />
              )}
            </DetailList>
          </div>
        )}
      </div>
    </div>
  );
}

function OpeningHours(): ReactNode {
  const page = usePublicPage();
  const { shop } = page;
  const formatter = useFormatter(shop.timezone);
  const { today } = useNow(shop.timezone);
  const timezoneName = getForeignTimezoneName(shop.timezone);
  const exceptions = listHoursExceptions(page, today, formatter);
  return (
    <div className={styles.group}>
      <h3>Opening hours</h3>
      <dl>
        {listWeekdays(FIRST_WEEKDAY).map((weekday) => {
          const isToday = weekday === getWeekday(today);
          return (
            <div
              key={weekday}
              aria-current={isToday && 'date'}
              className={styles.day}
            >
              <dt>
                {formatter.formatWeekday(weekday, 'weekday')}
                {isToday && <span className={styles.todayBadge}>Today</span>}
              </dt>
              <dd>{describeDayHours(page, weekday, today, formatter)}</dd>
            </div>
          );
        })}
      </dl>
      {exceptions.length > 0 && (
        <>
          <h3>Special hours</h3>
          <dl>
            {exceptions.map(({ dates, hours }, index) => (
              <div key={index} className={styles.day}>
                <dt>{dates}</dt>
                <dd>{hours}</dd>
              </div>
            ))}
          </dl>
        </>
      )}
      {timezoneName && (
        <IconLine icon={Globe}>Times are in {timezoneName}</IconLine>
      )}
    </div>
  );
}
