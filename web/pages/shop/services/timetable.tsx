import {
  describeTimetable,
  listTimetableDays,
  type PublicService,
} from '@dayline/core';
import { Calendar } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useFormatter } from '@/hooks/use-formatter';
import { FIRST_WEEKDAY } from '../first-weekday';
import { IconLine } from '../icon-line';
import styles from './timetable.module.css';

interface TimetableProps {
  service: PublicService;
}

export function TimetableSummary({ service }: TimetableProps): ReactNode {
  const formatter = useFormatter(usePublicPage().shop.timezone);
  return (
    <IconLine icon={Calendar}>
      {describeTimetable(service.startTimes, FIRST_WEEKDAY, formatter)}
    </IconLine>
  );
}

export function Timetable({ service }: TimetableProps): ReactNode {
  const { shop, staff } = usePublicPage();
  const formatter = useFormatter(shop.timezone);
  const days = listTimetableDays(
    service.startTimes,
    staff,
    FIRST_WEEKDAY,
    formatter,
  );
  return (
    <>
      <h3>Every week</h3>
      <dl className={styles.timetable}>
        {days.map(({ weekdayName, classes }) => (
          <div key={weekdayName} className={styles.day}>
            <dt>{weekdayName}</dt>
            {classes.map(({ time, teacherName }, index) => (
              <dd key={index}>
                <strong>{time}</strong> with {teacherName}
              </dd>
            ))}
          </div>
        ))}
      </dl>
    </>
  );
}
