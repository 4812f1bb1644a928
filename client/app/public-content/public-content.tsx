import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import type { ScreenProps } from '@/navigation/types';

export function PublicContentScreen({
  navigation,
}: ScreenProps<'PublicContent'>): ReactNode {
  return (
    <Screen header={<StackHeader title="Public content" />}>
      <ScrollContent>
        <Button
          variant="tinted"
          icon="eye"
          label="Preview your page"
          onPress={() => navigation.navigate('PagePreview')}
        />
      </ScrollContent>
    </Screen>
  );
}
