import { formatCount, formatPhone, type CustomerProfile } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/display/avatar';
import { Icon, type IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { OptionRow } from '@/components/sheets/option-row';
import { useMergeCustomers } from '@/hooks/data/customers/customers';
import { useLatestCallback } from '@/hooks/saving/use-latest-callback';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useColors } from '@/theme';
import { getContactLine } from '../contact-line';
import { useStyles } from './merge-sheet-styles';

interface MergeSheetProps {
  /** The customer whose profile is open. */
  customer: CustomerProfile;
  candidate: CustomerProfile;
  /** Closes this sheet and the one that opened it. */
  onClose: () => void;
}

export function MergeSheet({
  customer,
  candidate,
  onClose,
}: MergeSheetProps): ReactNode {
  const { countryCode } = useCurrentShop().shop;
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { save, isSaving } = useMergeCustomers();
  const [keptProfile, setKeptProfile] = useState(customer);
  const duplicate = keptProfile === customer ? candidate : customer;
  // The user can select the other profile while the toast with Retry is showing.
  const retry = useLatestCallback(mergeCustomers);

  function mergeCustomers(): void {
    save(
      { profileId: keptProfile.id, duplicateId: duplicate.id },
      {
        onSuccess({ id: profileId }) {
          onClose();
          navigation.setParams({ profileId });
          showToast({ kind: 'success', message: 'Customers merged' });
        },
        onRefusal: {
          not_found() {
            onClose();
            showToast({
              kind: 'error',
              message: 'One of these customers was already merged or erased.',
            });
          },
        },
        failureMessage: "Couldn't merge these customers.",
        onRetry: retry,
      },
    );
  }

  return (
    <ConfirmSheet
      title="Merge these customers?"
      message="They become one customer, and this can't be undone. Choose whose details to keep."
      action={{
        variant: 'primary',
        label: 'Merge customers',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: mergeCustomers,
      }}
      cancelLabel="Keep both"
    >
      <View role="radiogroup" aria-label="Details to keep">
        {[customer, candidate].map((profile) => (
          <OptionRow
            key={profile.id}
            role="radio"
            label={profile.name}
            detail={`${formatCount(profile.visitCount, 'visit')} · ${profile.email ?? getContactLine(profile, countryCode)}`}
            leading={<Avatar name={profile.name} />}
            isSelected={profile === keptProfile}
            onPress={() => setKeptProfile(profile)}
          />
        ))}
      </View>
      <MergePreview keptProfile={keptProfile} duplicate={duplicate} />
    </ConfirmSheet>
  );
}

interface MergePreviewProps {
  keptProfile: CustomerProfile;
  duplicate: CustomerProfile;
}

function MergePreview({
  keptProfile,
  duplicate,
}: MergePreviewProps): ReactNode {
  const styles = useStyles();
  const { countryCode } = useCurrentShop().shop;
  const phone = keptProfile.phone ?? duplicate.phone;
  const email = keptProfile.email ?? duplicate.email;
  return (
    <View testID="merge-preview" style={styles.preview}>
      <Text variant="label" role="heading">
        After merging
      </Text>
      <PreviewLine icon="user" text={keptProfile.name} />
      {phone !== null && (
        <PreviewLine icon="phone" text={formatPhone(phone, countryCode)} />
      )}
      {email !== null && <PreviewLine icon="mail" text={email} />}
      <PreviewLine icon="calendar" text="The bookings and team notes of both" />
      {(keptProfile.blocked || duplicate.blocked) && (
        <PreviewLine icon="slash" text="Blocked from booking online" />
      )}
    </View>
  );
}

function PreviewLine({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} />
      <Text variant="detail" color={colors.body} style={styles.lineText}>
        {text}
      </Text>
    </View>
  );
}
