import { formatCount, type PhotoKind } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/layout/row';
import { Sheet } from '@/components/sheets/sheet';
import { usePhotos } from '@/hooks/data/photos';
import { useSheet } from '@/hooks/use-sheet';
import { useTargetOptions } from './use-target-options';

type TargetedKind = Exclude<PhotoKind, 'shop'>;

const TITLE_BY_KIND: Record<TargetedKind, string> = {
  service: 'Which service?',
  staff: "Who's in the photo?",
  work: 'Whose work is it?',
};

interface TargetSheetProps {
  kind: TargetedKind;
  /** Called after the sheet has closed. */
  onSelect: (targetId: string | undefined) => void;
}

/** Asks what the next photos show. It precedes the picker, so that closing it loses no photo. */
export function TargetSheet({ kind, onSelect }: TargetSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const { data: photos = [] } = usePhotos(kind);
  const options = useTargetOptions(kind);

  function describePhotoCount(targetId: string | null): string {
    const { length } = photos.filter((photo) => photo.targetId === targetId);
    return length === 0 ? 'No photos yet' : formatCount(length, 'photo');
  }

  return (
    <Sheet title={TITLE_BY_KIND[kind]}>
      <View>
        {options.map(({ targetId, name, icon }) => (
          <Row
            key={targetId ?? 'team'}
            title={name}
            subtitle={describePhotoCount(targetId)}
            leading={icon}
            onPress={() => {
              closeSheet();
              onSelect(targetId ?? undefined);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
