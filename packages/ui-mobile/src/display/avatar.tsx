import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme-provider';
import { TONE_COLORS, type Tone } from '../theme/tones';

const AVATAR_TONES: Tone[] = ['accent', 'info', 'warning', 'success'];

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

function getNameTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'accent';
}

interface AvatarProps {
  name: string;
  source?: ImageSource | null;
  size?: number;
  /** Defaults to a tone derived from `name`. */
  tone?: Tone;
  isSolid?: boolean;
}

/** Decorative: show the name beside it. Initials show until, or unless, the photo loads. */
export function Avatar({
  name,
  source,
  size = 42,
  tone = getNameTone(name),
  isSolid = false,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        overflow: 'hidden',
        backgroundColor: colors[isSolid ? foreground : background],
      }}
    >
      <Text
        variant="bodyStrong"
        color={isSolid ? 'onAccent' : foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
}
