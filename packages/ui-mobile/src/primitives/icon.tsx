import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ColorName } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { useTheme } from '../theme/theme-provider';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: hidden from screen readers, so the surrounding control carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
