import { screenMargin, spacing } from '@serambi/design-tokens';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/create-styles';
import { useUiConfig } from '../theme/ui-config-provider';
import { BottomInsetContext } from './bottom-inset';
import { useRefreshControl } from './use-refresh-control';

export interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the body scrolls itself, as `PagedList` does. It then gets no padding. */
  isScrollable?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => unknown;
  hasTabBar?: boolean;
}

/** The base of every screen: safe areas, the app-wide banner, scrolling and the keyboard. */
export function Screen({
  header,
  children,
  footer,
  isScrollable = true,
  onRefresh,
  hasTabBar = false,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { banner } = useUiConfig();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const screenInset = hasTabBar ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : screenInset;

  const footerBar = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - screenInset)}
      style={[styles.footer, { paddingBottom: screenInset + spacing.md }]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      <View style={styles.banner}>{banner}</View>
      <BottomInsetContext value={bodyInset}>
        {isScrollable ? (
          <>
            <KeyboardAwareScrollView
              bottomOffset={footerHeight + spacing.huge}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[styles.content, { paddingBottom: bodyInset + spacing.xxl }]}
            >
              {children}
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: screenInset }}>{footerBar}</KeyboardStickyView>
          </>
        ) : (
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-screenInset}
            style={styles.body}
          >
            <View style={styles.body}>{children}</View>
            {footerBar}
          </KeyboardAvoidingView>
        )}
      </BottomInsetContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: screenMargin },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: screenMargin,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: screenMargin,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
