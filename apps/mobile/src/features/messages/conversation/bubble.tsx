import { radii, spacing } from '@serambi/design-tokens';
import { createStyles, Icon, type IconName, Row, Text } from '@serambi/ui-mobile';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

interface BubbleProps extends PropsWithChildren {
  isMine: boolean;
  onOpenOptions(): void;
}

/** Not a button, because it can contain links and a photo. */
export function Bubble({ isMine, onOpenOptions, children }: BubbleProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return (
    <Pressable
      testID="message"
      accessibilityHint={t('message.options')}
      onPress={onOpenOptions}
      onLongPress={onOpenOptions}
      style={({ pressed }) => [
        styles.bubble,
        isMine ? styles.outgoing : styles.incoming,
        pressed && styles.pressed,
      ]}
    >
      {children}
    </Pressable>
  );
}

/** The time or the send state, in the corner of a bubble. */
export function BubbleCaption({ text, icon }: { text: string; icon?: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" justify="flex-end">
      <Text variant="secondary" color="textSecondary" style={styles.caption}>
        {text}
      </Text>
      {icon && <Icon name={icon} size={13} color="textSecondary" />}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    gap: 2,
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 6,
    borderColor: `${colors.accent}26`,
    backgroundColor: colors.accentSurface,
  },
  pressed: { opacity: 0.7 },
  caption: { fontSize: 11, lineHeight: 14 },
}));
