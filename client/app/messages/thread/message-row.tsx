import { formatMessageCaption, type MessagePhoto } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoViewer } from '@/app/photos/photo-viewer';
import { Touchable } from '@/components/controls/touchable';
import { PhotoImage } from '@/components/display/photo-image';
import { Text } from '@/components/display/text';
import type { ThreadRow } from '@/hooks/data/chat-thread';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheet } from '@/hooks/use-sheet';
import { getColleagueName } from '../message-text';
import { useStyles } from './row-styles';
import { TextBubble } from './text-bubble';

/** A taller or wider photo is cropped until it is opened. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

interface MessageRowProps {
  row: Extract<ThreadRow, { kind: 'message' }>;
  /** The row above it on screen. */
  previousRow: ThreadRow | undefined;
  customerName: string;
}

export function MessageRow({
  row,
  previousRow,
  customerName,
}: MessageRowProps): ReactNode {
  const { message, isOwn, endsGroup, receipt } = row;
  const styles = useStyles();
  const formatter = useFormatter();
  const { membership } = useCurrentShop();
  const colleagueName = getColleagueName(message, membership.userId);
  const senderName = isOwn ? (colleagueName ?? 'You') : customerName;
  const startsGroup = previousRow?.kind !== 'message' || previousRow.endsGroup;
  const time = formatter.formatTime(message.createdAt);

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {startsGroup && colleagueName !== null && (
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          style={styles.senderName}
        >
          {colleagueName}
        </Text>
      )}
      {message.photo && (
        <PhotoBubble photo={message.photo} senderName={senderName} />
      )}
      {message.text !== '' && (
        <TextBubble text={message.text} senderName={senderName} isOwn={isOwn} />
      )}
      {endsGroup && (
        <Text variant="caption" style={styles.caption}>
          {formatMessageCaption(time, receipt)}
        </Text>
      )}
    </View>
  );
}

interface PhotoBubbleProps {
  photo: MessagePhoto;
  senderName: string;
}

function PhotoBubble({ photo, senderName }: PhotoBubbleProps): ReactNode {
  const styles = useStyles();
  const { openSheet } = useSheet();
  const uncaptionedPhoto = { ...photo, caption: '' };
  const aspectRatio = Math.min(
    Math.max(photo.width / photo.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <Touchable
      aria-label={`${senderName}: Photo`}
      onPress={() =>
        openSheet(
          <PhotoViewer
            title="Photo"
            photos={[uncaptionedPhoto]}
            initialIndex={0}
          />,
        )
      }
    >
      <PhotoImage
        photo={uncaptionedPhoto}
        size="thumbnail"
        style={[styles.photo, { aspectRatio }]}
      />
    </Touchable>
  );
}
