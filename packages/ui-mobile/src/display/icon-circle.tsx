import type { ReactElement } from 'react';
import { Icon, type IconName } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { useTheme } from '../theme/theme-provider';
import { TONE_COLORS, type Tone } from '../theme/tones';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Fills the circle with the tone's strong colour instead of its tint. */
  isSolid?: boolean;
}

export function IconCircle({
  icon,
  tone = 'accent',
  size = 42,
  isSolid = false,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = colors[isSolid ? foreground : background];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={isSolid ? 'onAccent' : foreground} />
    </Column>
  );
}
