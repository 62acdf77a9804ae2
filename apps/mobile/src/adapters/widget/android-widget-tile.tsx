import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { type ColorName, radii, spacing } from '@serambi/design-tokens';
import { fontFamilies, type IconName } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  TextWidget,
} from 'react-native-android-widget';
import { DOOR_ICONS } from '../../features/doors/door-icons';
import type { WidgetTile } from '../../features/widgets/runtime/widget-view';

export type WidgetPalette = Record<ColorName, HexColor>;

/** `tall` has the icon above two lines, `wide` beside them, and `small` above one line. */
export type TileShape = 'tall' | 'wide' | 'small';

type Appearance = Record<'tile' | 'circle' | 'glyph' | 'label', ColorName> & { icon?: IconName };

const APPEARANCES: Record<WidgetTile['status'], Appearance> = {
  ready: { tile: 'surface', circle: 'accentSurface', glyph: 'accent', label: 'textSecondary' },
  opening: {
    tile: 'accentSurface',
    circle: 'accent',
    glyph: 'onAccent',
    label: 'accent',
    icon: 'ellipsis-horizontal',
  },
  opened: {
    tile: 'successSurface',
    circle: 'success',
    glyph: 'onAccent',
    label: 'success',
    icon: 'checkmark',
  },
  failed: {
    tile: 'warningSurface',
    circle: 'warning',
    glyph: 'onAccent',
    label: 'warning',
    icon: 'alert',
  },
};

const shapes: Record<TileShape, { iconSize: number; fontSize: number; style: FlexWidgetStyle }> = {
  tall: {
    iconSize: 42,
    fontSize: 15,
    style: { justifyContent: 'space-between', padding: spacing.md },
  },
  wide: {
    iconSize: 32,
    fontSize: 13,
    style: {
      flexDirection: 'row',
      alignItems: 'center',
      flexGap: 6,
      paddingHorizontal: spacing.sm,
    },
  },
  small: {
    iconSize: 28,
    fontSize: 12,
    style: { alignItems: 'center', justifyContent: 'center', flexGap: 2, paddingHorizontal: 2 },
  },
};

interface AndroidWidgetTileProps {
  tile: WidgetTile;
  shape: TileShape;
  colors: WidgetPalette;
}

export function AndroidWidgetTile({ tile, shape, colors }: AndroidWidgetTileProps): ReactElement {
  const appearance = APPEARANCES[tile.status];
  const { iconSize, fontSize, style } = shapes[shape];
  const isReady = tile.status === 'ready';
  return (
    <FlexWidget
      clickAction="OPEN_DOOR"
      clickActionData={{ doorId: tile.id }}
      accessibilityLabel={`${tile.name}, ${tile.label}`}
      style={{
        ...style,
        flex: 1,
        width: 0,
        height: 'match_parent',
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors[isReady ? 'border' : appearance.tile],
        backgroundColor: colors[appearance.tile],
      }}
    >
      <FlexWidget
        style={{
          width: iconSize,
          height: iconSize,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: iconSize / 2,
          backgroundColor: colors[appearance.circle],
        }}
      >
        {/* IconWidget follows the system's text size, and would outgrow the circle. */}
        <TextWidget
          allowFontScaling={false}
          text={String.fromCodePoint(glyphs[appearance.icon ?? DOOR_ICONS[tile.kind]])}
          style={{
            fontFamily: 'Ionicons',
            fontSize: iconSize / 2,
            color: colors[appearance.glyph],
          }}
        />
      </FlexWidget>
      <FlexWidget>
        {(shape !== 'small' || isReady) && (
          <TextWidget
            text={tile.name}
            maxLines={1}
            truncate="END"
            style={{ fontFamily: fontFamilies[700], fontSize, color: colors.text }}
          />
        )}
        {(shape !== 'small' || !isReady) && (
          <TextWidget
            text={tile.label}
            maxLines={1}
            truncate="END"
            style={{
              fontFamily: fontFamilies[isReady ? 400 : 700],
              fontSize: 12,
              color: colors[appearance.label],
            }}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
