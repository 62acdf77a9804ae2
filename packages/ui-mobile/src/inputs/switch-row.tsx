import { palettes } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ListRow, type ListRowProps } from '../display/list-row';
import { useTheme } from '../theme/theme-provider';

// `activeThumbColor` is react-native-web's name for the thumb colour of a switch that is on.
const THUMB_COLORS = {
  thumbColor: palettes.light.surface,
  activeThumbColor: palettes.light.surface,
};

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, ...props }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      isTrailingWide
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
          ios_backgroundColor={colors.inputBorder}
          {...THUMB_COLORS}
        />
      }
    />
  );
}
