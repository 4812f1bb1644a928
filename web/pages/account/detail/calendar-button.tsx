import type { CustomerBooking } from '@dayline/core';
import { CalendarPlus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { ErrorNotice } from '@/components/feedback/notice';
import { useCalendarFile } from '@/hooks/data/bookings';
import { saveFile } from '@/services/save-file';

export function CalendarButton({
  booking,
}: {
  booking: CustomerBooking;
}): ReactNode {
  // The file loads in advance, because Safari can block a download that starts long after the press.
  const query = useCalendarFile(booking);
  const [isWaitingForFile, setIsWaitingForFile] = useState(false);

  async function saveCalendarFile(): Promise<void> {
    setIsWaitingForFile(true);
    const file = query.data ?? (await query.refetch()).data;
    if (!file) return;
    setIsWaitingForFile(false);
    saveFile(file, `${booking.shop.slug}.ics`);
  }

  return (
    <>
      <Button
        icon={CalendarPlus}
        isBusy={isWaitingForFile && query.isFetching}
        onClick={() => void saveCalendarFile()}
      >
        Add to calendar
      </Button>
      {isWaitingForFile && <ErrorNotice error={query.error} />}
    </>
  );
}
