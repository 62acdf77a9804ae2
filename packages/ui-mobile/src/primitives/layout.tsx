import { spacing } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme-provider';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: ColumnProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: ColumnProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
