import type { Shop } from '@dayline/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { LinkButtons } from '@/components/controls/link-buttons';
import { Text } from '@/components/display/text';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Card } from '@/components/layout/card';
import { useSharing } from '@/hooks/device/use-sharing';
import { qrCodeColors, radius, TOUCH_TARGET, useColors } from '@/theme';
import { renderCounterSign } from './counter-sign';
import { useStyles } from './link-card-styles';

const QR_CODE_SIZE = 232;
/** The standard's 4 modules at the smallest code, which is 21 modules wide. */
const QUIET_ZONE_SIZE = (QR_CODE_SIZE * 4) / 21;
const URL_SCHEME = /^https?:\/\//;

interface LinkCardProps {
  shop: Shop;
  bookingUrl: string;
}

/** The booking link as a QR code and as text. */
export function LinkCard({ shop, bookingUrl }: LinkCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { printHtml, isPrinting } = useSharing();
  return (
    <Card style={styles.card}>
      <LinearGradient colors={colors.brandGradient} style={styles.poster}>
        <Text
          variant="title"
          role="heading"
          align="center"
          color={colors.onBrand}
          numberOfLines={2}
          isDense
        >
          {shop.name}
        </Text>
        <View
          accessible
          role="img"
          aria-label="QR code of your booking link"
          style={styles.qrCode}
        >
          <QRCode
            value={bookingUrl}
            size={QR_CODE_SIZE}
            quietZone={QUIET_ZONE_SIZE}
            color={qrCodeColors.foreground}
            backgroundColor={qrCodeColors.background}
          />
        </View>
        <Text variant="row" align="center" color={colors.onBrandSecondary}>
          Scan to book
        </Text>
      </LinearGradient>
      <View style={styles.link}>
        <Text
          variant="detail"
          weight="medium"
          color={colors.heading}
          selectable
          align="center"
        >
          {bookingUrl.replace(URL_SCHEME, '')}
        </Text>
        <LinkButtons
          url={bookingUrl}
          trailing={{
            icon: 'printer',
            label: 'Print a sign',
            isLoading: isPrinting,
            onPress: () => printHtml(renderCounterSign(shop, bookingUrl)),
          }}
        />
      </View>
    </Card>
  );
}

export function LinkSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <Card style={styles.card}>
        <View style={styles.poster}>
          <SkeletonBlock width="60%" height={30} />
          <SkeletonBlock
            width={QR_CODE_SIZE}
            height={QR_CODE_SIZE}
            borderRadius={radius.card}
          />
          <SkeletonBlock width="35%" height={22} />
        </View>
        <View style={styles.link}>
          <SkeletonBlock height={20} />
          <SkeletonBlock height={TOUCH_TARGET} />
        </View>
      </Card>
    </Skeleton>
  );
}
