import { useRoute } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { RowGroup } from '@/components/layout/card';
import { StackHeader, TabHeader } from '@/components/layout/header';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { CurrentShopContext } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { SignOutSheet } from '../auth/sign-out-sheet';
import { LeaveShopSheet } from '../team/leave-shop-sheet';

export function MyProfileScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  const currentShop = use(CurrentShopContext);
  const staffId = currentShop?.membership.staffId;
  const Header = useRoute().name === 'Profile' ? TabHeader : StackHeader;
  return (
    <Screen header={<Header title="My profile" />}>
      <ScrollContent>
        <RowGroup>
          {staffId && (
            <Row
              title="Work photos"
              onPress={() => navigation.navigate('WorkPhotos', { staffId })}
            />
          )}
          {currentShop && (
            <Row
              title="Switch shop"
              onPress={() => navigation.navigate('ShopPicker')}
            />
          )}
          <Row title="Sign out" onPress={() => openSheet(<SignOutSheet />)} />
          {currentShop && (
            <Row
              title="Leave shop"
              onPress={() => openSheet(<LeaveShopSheet />)}
            />
          )}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
