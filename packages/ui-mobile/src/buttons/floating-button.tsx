import { radii, screenMargin } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { useBottomInset } from '../screens/bottom-inset';
import { useTheme } from '../theme/theme-provider';
import { Button, type ButtonProps } from './button';

/** Render after a `PagedList` with `hasFloatingButton`, which keeps its last row clear. */
export function FloatingButton({
  icon = 'add',
  ...props
}: Omit<ButtonProps, 'variant' | 'size' | 'style'>): ReactElement {
  const { shadows } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <Button
      icon={icon}
      style={{
        position: 'absolute',
        right: screenMargin,
        bottom: bottomInset + screenMargin,
        borderRadius: radii.full,
        boxShadow: shadows.floating,
      }}
      {...props}
    />
  );
}
