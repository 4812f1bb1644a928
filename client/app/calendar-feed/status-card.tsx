import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkButtons } from '@/components/controls/link-buttons';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useFormatter } from '@/hooks/use-formatter';
import { useSharing } from '@/hooks/device/use-sharing';
import { useColors } from '@/theme';
import { useStyles } from './status-card-styles';

interface StatusCardProps {
  createdAt: string;
  /** Null unless the link was created on this visit to the screen. */
  url: string | null;
}

export function StatusCard({ createdAt, url }: StatusCardProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const date = formatter.formatDate(
    formatter.getDate(createdAt),
    'shortWithYear',
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconCircle icon={url ? 'link' : 'check'} />
        <View style={styles.titles}>
          <Text variant="section" role="heading">
            {url ? 'Your link is ready' : 'Your feed is on'}
          </Text>
          <Text variant="detail">
            {url ? 'Add it now: it shows only this once' : `Link from ${date}`}
          </Text>
        </View>
      </View>
      {url ? (
        <FeedLink url={url} />
      ) : (
        <Text variant="detail">
          Calendars that have your link keep updating. To keep it private, it
          isn&apos;t shown again. To add another calendar, get a new link and
          use it in all of them.
        </Text>
      )}
    </Card>
  );
}

function FeedLink({ url }: { url: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { shareText } = useSharing();
  return (
    <>
      <View style={styles.link}>
        <Text
          variant="detail"
          color={colors.body}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {url}
        </Text>
      </View>
      <LinkButtons
        url={url}
        trailing={{
          icon: 'share',
          label: 'Share link',
          onPress: () => shareText(url),
        }}
      />
      <Text variant="detail">
        Anyone who has this link can see your schedule.
      </Text>
    </>
  );
}
