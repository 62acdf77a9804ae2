import type { Post } from '@serambi/contracts/community';
import { type ColorName, minTouchTarget } from '@serambi/design-tokens';
import { Icon, type IconName, PressableScale, Text } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../../common/adapters-context';

interface ContentActionProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  /** Makes the action a toggle. */
  isChecked?: boolean;
  onPress(): void;
}

/** A low-emphasis action under a post or a comment. */
export function ContentAction({
  icon,
  label,
  accessibilityLabel = label,
  isChecked,
  color = isChecked ? 'accent' : 'textSecondary',
  onPress,
}: ContentActionProps): ReactElement {
  return (
    <PressableScale
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} size={20} color={color} />
      {label !== '' && (
        <Text variant="secondary" color={color}>
          {label}
        </Text>
      )}
    </PressableScale>
  );
}

interface ReactionButtonProps {
  item: Pick<Post, 'hasReacted' | 'reactionCount'>;
  onChange(hasReacted: boolean): void;
}

export function ReactionButton({
  item: { hasReacted, reactionCount },
  onChange,
}: ReactionButtonProps): ReactElement {
  const { t } = useTranslation('community');
  const { haptics } = useAdapters();
  return (
    <ContentAction
      icon={hasReacted ? 'heart' : 'heart-outline'}
      label={reactionCount > 0 ? String(reactionCount) : t('content.reaction')}
      accessibilityLabel={t('content.reactionCount', { reactionCount })}
      isChecked={hasReacted}
      onPress={() => {
        haptics.playFeedback('selection');
        onChange(!hasReacted);
      }}
    />
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: minTouchTarget,
    maxWidth: '100%',
    minHeight: minTouchTarget,
  },
});
