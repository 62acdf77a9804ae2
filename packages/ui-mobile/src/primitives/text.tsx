import { type ColorName, type TextVariant, typography } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { fontFamilies } from '../theme/fonts';
import { useTheme } from '../theme/theme-provider';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Uses figures of equal width, for codes and counters. */
  isTabular?: boolean;
}

const VARIANT_ADJUSTMENTS: Partial<Record<TextVariant, TextStyle>> = {
  title: { letterSpacing: -0.6 },
  subtitle: { letterSpacing: -0.3 },
  overline: { letterSpacing: 0.5, textTransform: 'uppercase' },
};

export function getTextStyle(variant: TextVariant): TextStyle {
  const { fontWeight, ...metrics } = typography[variant];
  return { ...metrics, fontFamily: fontFamilies[fontWeight], ...VARIANT_ADJUSTMENTS[variant] };
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' || variant === 'subtitle' ? 1.5 : 2}
      style={[
        getTextStyle(variant),
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
