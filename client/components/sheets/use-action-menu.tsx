import {
  ActionSheetProvider,
  useActionSheet,
} from '@expo/react-native-action-sheet';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts, radius, spacing, useColors } from '@/theme';
import { Icon, type IconName } from '../display/icon';

export interface MenuAction {
  label: string;
  /** Shown on Android only. */
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

/** The menu covers the window, while its caller may be inside `WithoutBottomInset`. */
const WindowBottomInsetContext = createContext(0);

export function ActionMenuProvider({
  children,
}: {
  children: ReactElement;
}): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <WindowBottomInsetContext value={insets.bottom}>
      <ActionSheetProvider>{children}</ActionSheetProvider>
    </WindowBottomInsetContext>
  );
}

/** Returns a function that offers `actions` in the platform's action sheet. */
export function useActionMenu(): (actions: MenuAction[]) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const colors = useColors();
  const bottomInset = use(WindowBottomInsetContext);

  return function showActionMenu(actions) {
    showActionSheetWithOptions(
      {
        options: [...actions.map((action) => action.label), 'Close'],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) =>
          action.isDestructive ? [index] : [],
        ),
        // The rest styles Android's sheet; iOS draws its own.
        useModal: true,
        icons: [
          ...actions.map(({ icon, isDestructive }) => (
            <Icon
              name={icon}
              color={isDestructive ? colors.danger : colors.body}
            />
          )),
          <Icon name="x" color={colors.body} />,
        ],
        destructiveColor: colors.danger,
        textStyle: { fontFamily: fonts.medium, color: colors.heading },
        containerStyle: {
          paddingTop: spacing.sm,
          paddingBottom: bottomInset,
          paddingHorizontal: spacing.xs,
          borderTopLeftRadius: radius.sheet,
          borderTopRightRadius: radius.sheet,
          backgroundColor: colors.card,
        },
      },
      (index = actions.length) => actions[index]?.onPress(),
    );
  };
}
