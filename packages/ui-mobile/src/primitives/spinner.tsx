import type { ColorName } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/theme-provider';
import { useUiConfig } from '../theme/ui-config-provider';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  const { labels } = useUiConfig();
  return <ActivityIndicator aria-label={labels.loading} color={colors[color]} />;
}
