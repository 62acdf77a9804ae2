import { brandSvg, type ColorScheme, palettes, radii, spacing } from '@serambi/design-tokens';
import { fontFamilies } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
} from 'react-native-android-widget';
import { splitIntoRows, type WidgetView } from '../../features/widgets/runtime/widget-view';
import { AndroidWidgetTile, type TileShape, type WidgetPalette } from './android-widget-tile';

const SETUP_URL = 'serambi://widget';
/** Sizes in dp. */
const MIN_TWO_ROW_HEIGHT = 120;
const MIN_TWO_LINE_TILE_WIDTH = 130;

type WidgetSize = Pick<WidgetInfo, 'width' | 'height'>;

interface AndroidWidgetProps {
  view: WidgetView;
  size: WidgetSize;
  colors: WidgetPalette;
}

function getTileShape({ width, height }: WidgetSize, rows: unknown[][]): TileShape {
  if (width / (rows[0]?.length ?? 1) < MIN_TWO_LINE_TILE_WIDTH) return 'small';
  return rows.length === 1 && height >= MIN_TWO_ROW_HEIGHT ? 'tall' : 'wide';
}

function AndroidWidget({ view, size, colors }: AndroidWidgetProps): ReactElement {
  const isShort = size.height < MIN_TWO_ROW_HEIGHT;
  const gap = isShort ? spacing.xs : spacing.sm;
  const rootStyle: FlexWidgetStyle = {
    width: 'match_parent',
    height: 'match_parent',
    padding: gap,
    flexGap: spacing.sm,
    borderRadius: isShort ? radii.button : radii.card,
    backgroundColor: colors.background,
  };

  if (view.type === 'doors') {
    const rows = isShort ? [view.tiles] : splitIntoRows(view.tiles);
    const shape = getTileShape(size, rows);
    return (
      <FlexWidget style={rootStyle}>
        {rows.map((row) => (
          <FlexWidget
            key={row[0]?.id}
            style={{
              flex: 1,
              flexDirection: 'row',
              flexGap: gap,
              width: 'match_parent',
              height: 0,
            }}
          >
            {row.map((tile) => (
              <AndroidWidgetTile key={tile.id} tile={tile} shape={shape} colors={colors} />
            ))}
          </FlexWidget>
        ))}
      </FlexWidget>
    );
  }

  return (
    <FlexWidget
      clickAction={view.type === 'noDoors' ? 'OPEN_URI' : 'OPEN_APP'}
      clickActionData={{ uri: SETUP_URL }}
      accessibilityLabel={`${view.title}, ${view.message}`}
      style={{
        ...rootStyle,
        flexDirection: isShort ? 'row' : 'column',
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <SvgWidget svg={brandSvg} style={{ width: 40, height: 40 }} />
      <FlexWidget style={{ alignItems: isShort ? 'flex-start' : 'center' }}>
        <TextWidget
          text={view.title}
          style={{ fontFamily: fontFamilies[700], fontSize: 15, color: colors.text }}
        />
        <TextWidget
          text={view.message}
          style={{ fontFamily: fontFamilies[400], fontSize: 12, color: colors.textSecondary }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

/** Both themes are drawn, and the launcher shows the one that matches the system's. */
export function renderAndroidWidget(
  view: WidgetView,
  size: WidgetSize,
): Record<ColorScheme, ReactElement> {
  const renderTheme = (scheme: ColorScheme): ReactElement => (
    <AndroidWidget view={view} size={size} colors={palettes[scheme] as WidgetPalette} />
  );
  return { light: renderTheme('light'), dark: renderTheme('dark') };
}
