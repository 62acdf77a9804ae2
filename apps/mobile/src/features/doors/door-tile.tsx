import type { Door } from '@serambi/contracts/doors';
import { radii, spacing } from '@serambi/design-tokens';
import {
  Column,
  createStyles,
  IconCircle,
  PressableScale,
  Spinner,
  Text,
} from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCanGrantAccess } from '../../common/resident/resident-context';
import { DOOR_ICONS } from './door-icons';
import { type OpenPhase, useOpenDoor } from './use-open-door';

const ICON_SIZE = 42;

const APPEARANCES = {
  ready: { tone: 'accent', color: 'textSecondary' },
  unavailable: { tone: 'neutral', color: 'textSecondary' },
  offline: { tone: 'warning', color: 'warning' },
  opening: { tone: 'accent', color: 'accent' },
  opened: { tone: 'success', color: 'success', icon: 'checkmark', isSolid: true },
  failed: { tone: 'warning', color: 'warning', icon: 'alert', isSolid: true },
} as const;

function getTileState(door: Door, phase: OpenPhase, isEnabled: boolean): keyof typeof APPEARANCES {
  if (phase !== 'idle') return phase;
  if (!isEnabled) return 'unavailable';
  return door.isOnline ? 'ready' : 'offline';
}

interface DoorTileProps {
  door: Door;
  /** Puts the icon beside the name instead of above it. */
  isCompact: boolean;
}

export function DoorTile({ door, isCompact }: DoorTileProps): ReactElement {
  const { t } = useTranslation('doors');
  const styles = useStyles();
  const { phase, openDoor } = useOpenDoor(door);
  const state = getTileState(door, phase, useCanGrantAccess());
  const { color, ...iconProps } = APPEARANCES[state];
  const hasLiftLabel =
    door.kind === 'lift' && (state === 'ready' || state === 'opening' || state === 'opened');
  const label = hasLiftLabel ? t(`liftStates.${state}`) : t(`states.${state}`);

  return (
    <PressableScale
      aria-label={`${door.name}, ${label}`}
      aria-busy={state === 'opening'}
      disabled={state === 'unavailable'}
      isDimmedWhenDisabled={false}
      onPress={openDoor}
      style={[
        styles.tile,
        isCompact && styles.compact,
        (state === 'opened' || state === 'failed' || state === 'unavailable') && styles[state],
      ]}
    >
      {state === 'opening' ? (
        <View aria-hidden style={styles.spinner}>
          <Spinner />
        </View>
      ) : (
        <IconCircle icon={DOOR_ICONS[door.kind]} size={ICON_SIZE} {...iconProps} />
      )}
      <Column style={styles.text}>
        <Text
          variant={isCompact ? 'label' : 'bodyStrong'}
          color={state === 'unavailable' ? color : 'text'}
        >
          {door.name}
        </Text>
        {/* One line in every state, so that no tile moves under the finger. */}
        <Text
          numberOfLines={1}
          adjustsFontSizeToFit
          variant={color === 'textSecondary' ? 'secondary' : 'label'}
          color={color}
        >
          {label}
        </Text>
      </Column>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  opened: { borderColor: colors.successSurface, backgroundColor: colors.successSurface },
  failed: { borderColor: colors.warningSurface, backgroundColor: colors.warningSurface },
  unavailable: { backgroundColor: colors.background, boxShadow: 'none' },
  spinner: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
  text: { flexShrink: 1 },
}));
