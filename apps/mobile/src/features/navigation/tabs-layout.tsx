import { spacing } from '@serambi/design-tokens';
import { fontFamilies, Icon, useTheme } from '@serambi/ui-mobile';
import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsFeatureEnabled } from '../../common/resident/resident-context';
import { useUnreadNoticeCount } from '../notices/use-unread-notice-count';

const TAB_BAR_HEIGHT = 62;
const MAX_BADGE_COUNT = 99;

const TAB_ICONS = {
  home: 'home',
  passes: 'ticket',
  activity: 'time',
  notices: 'megaphone',
  more: 'grid',
} as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasPasses = useIsFeatureEnabled('passes');
  const hasNotices = useIsFeatureEnabled('notices');
  const unreadCount = useUnreadNoticeCount();

  const getTabOptions = (tab: keyof typeof TAB_ICONS): BottomTabNavigationOptions => ({
    title: t(`tabs.${tab}`),
    tabBarIcon: ({ focused }) => (
      <Icon
        size={24}
        name={focused ? TAB_ICONS[tab] : `${TAB_ICONS[tab]}-outline`}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
  });
  const unreadOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: t('tabs.noticesUnread', { unreadCount }),
  };

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fontFamilies[600], fontSize: 11, lineHeight: 16 },
        tabBarBadgeStyle: { fontFamily: fontFamilies[700], fontSize: 11, color: colors.onAccent },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
      }}
    >
      <Tabs.Screen name="index" options={getTabOptions('home')} />
      <Tabs.Protected guard={hasPasses}>
        <Tabs.Screen name="passes" options={getTabOptions('passes')} />
      </Tabs.Protected>
      <Tabs.Screen name="activity" options={getTabOptions('activity')} />
      <Tabs.Protected guard={hasNotices}>
        <Tabs.Screen name="notices" options={{ ...getTabOptions('notices'), ...unreadOptions }} />
      </Tabs.Protected>
      <Tabs.Screen name="more" options={getTabOptions('more')} />
    </Tabs>
  );
}
