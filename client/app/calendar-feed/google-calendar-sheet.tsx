import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { TintedCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { Sheet } from '@/components/sheets/sheet';
import { useOpenUrl } from '@/hooks/device/use-open-url';
import { useSharing } from '@/hooks/device/use-sharing';
import { useColors } from '@/theme';
import { useStyles } from './google-calendar-sheet-styles';
import { getGoogleCalendarUrl } from './subscription-urls';

const STEPS = [
  'Send yourself the link and open it on a computer.',
  'Choose Add when Google Calendar asks.',
  'In the Google Calendar app, open Settings, pick the new calendar and turn on Sync.',
];

export function GoogleCalendarSheet({ url }: { url: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const openUrl = useOpenUrl();
  const { shareText } = useSharing();
  const googleUrl = getGoogleCalendarUrl(url);
  return (
    <Sheet
      title="Add to Google Calendar"
      footer={
        <>
          <Button
            icon="share"
            label="Send to my computer"
            onPress={() => shareText(googleUrl)}
          />
          <Button
            variant="outline"
            label="Try on this phone"
            onPress={() => openUrl(googleUrl)}
          />
        </>
      }
    >
      <Text color={colors.body}>
        Google adds calendars on its website, which works best on a computer.
      </Text>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <TintedCircle tone="primary" size={28}>
            <Text
              variant="label"
              color={colors.tones.primary.foreground}
              isDense
            >
              {index + 1}
            </Text>
          </TintedCircle>
          <Text style={styles.stepText}>{step}</Text>
        </View>
      ))}
      <Notice
        tone="warning"
        icon="clock"
        title="Google updates slowly"
        message="A new or moved booking can take a day or more to show there. Check Dayline for today."
      />
    </Sheet>
  );
}
