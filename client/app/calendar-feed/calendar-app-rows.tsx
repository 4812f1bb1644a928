import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { RowIcon } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { useOpenUrl } from '@/hooks/device/use-open-url';
import { useSheet } from '@/hooks/use-sheet';
import { GoogleCalendarSheet } from './google-calendar-sheet';
import { getWebcalUrl } from './subscription-urls';

export function CalendarAppRows({ url }: { url: string }): ReactNode {
  const openUrl = useOpenUrl();
  const { openSheet } = useSheet();
  return (
    <Section title="Add it to">
      <RowGroup>
        {Platform.OS !== 'android' && (
          <Row
            title="Apple Calendar"
            subtitle="Subscribe on this phone"
            leading={<RowIcon icon="calendar" tone="pink" />}
            onPress={() => openUrl(getWebcalUrl(url))}
          />
        )}
        <Row
          title="Google Calendar"
          subtitle="Changes can take a day to show"
          leading={<RowIcon icon="calendar" tone="blue" />}
          onPress={() => openSheet(<GoogleCalendarSheet url={url} />)}
        />
      </RowGroup>
    </Section>
  );
}
