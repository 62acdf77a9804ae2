import { brand, radii, spacing } from '@serambi/design-tokens';
import { Column, createStyles, IconCircle, Logo, Row, Text, useTheme } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useLanguage } from '../../common/i18n/use-language';
import { DOOR_ICONS } from '../doors/door-icons';
import type { WidgetDoor } from './runtime/widget-storage';
import { getWidgetTexts } from './runtime/widget-texts';
import { buildWidgetView, splitIntoRows, type WidgetTile } from './runtime/widget-view';

const WIDGET_SIZE = { width: 326, height: 152 };
/** In a narrower window, the widget is scaled down as a whole. */
const FULL_SCALE_WINDOW_WIDTH = 390;
const FIXED_TEXT = { allowFontScaling: false, numberOfLines: 1 };

function Wallpaper(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 350 210"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Circle cx={330} cy={0} r={130} fill={colors.inverseAccent} />
      <Circle cx={0} cy={220} r={115} fill={brand.tileColor} />
    </Svg>
  );
}

function PreviewTile({ tile, isTall }: { tile: WidgetTile; isTall: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isTall ? styles.tallTile : styles.wideTile]}>
      <IconCircle icon={DOOR_ICONS[tile.kind]} size={isTall ? 42 : 32} />
      <Column style={styles.tileText}>
        <Text {...FIXED_TEXT} variant="bodyStrong" style={!isTall && styles.smallName}>
          {tile.name}
        </Text>
        <Text
          {...FIXED_TEXT}
          variant="secondary"
          color="textSecondary"
          style={!isTall && styles.smallLabel}
        >
          {tile.label}
        </Text>
      </Column>
    </View>
  );
}

/** A picture of the widget on a home screen. */
export function WidgetPreview({ doors }: { doors: WidgetDoor[] }): ReactElement {
  const { t } = useTranslation('widgets');
  const styles = useStyles();
  const missingWidth = Math.max(0, FULL_SCALE_WINDOW_WIDTH - useWindowDimensions().width);
  const scale = 1 - missingWidth / WIDGET_SIZE.width;
  const view = buildWidgetView(getWidgetTexts(useLanguage()), doors);
  const content = view.type === 'doors' ? doors.map((door) => door.name).join(', ') : view.title;

  return (
    <View accessible role="img" aria-label={t('preview', { content })} style={styles.homeScreen}>
      <Wallpaper />
      <View
        style={[
          styles.widget,
          { transform: [{ scale }], marginVertical: (WIDGET_SIZE.height * (scale - 1)) / 2 },
        ]}
      >
        {view.type === 'doors' ? (
          splitIntoRows(view.tiles).map((row, _index, rows) => (
            <Row key={row[0]?.id} flex={1} gap="sm" align="stretch">
              {row.map((tile) => (
                <PreviewTile key={tile.id} tile={tile} isTall={rows.length === 1} />
              ))}
            </Row>
          ))
        ) : (
          <Column flex={1} gap="sm" align="center" justify="center">
            <Logo size={40} hasWordmark={false} />
            <Text {...FIXED_TEXT} variant="bodyStrong">
              {view.title}
            </Text>
          </Column>
        )}
      </View>
      <Text {...FIXED_TEXT} variant="secondary" color="onInverse">
        {brand.name}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  homeScreen: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    overflow: 'hidden',
  },
  widget: {
    ...WIDGET_SIZE,
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  tile: {
    flex: 1,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tallTile: { justifyContent: 'space-between', padding: spacing.md },
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.sm },
  tileText: { flexShrink: 1 },
  smallName: { fontSize: 13, lineHeight: 18 },
  smallLabel: { fontSize: 12, lineHeight: 16 },
}));
