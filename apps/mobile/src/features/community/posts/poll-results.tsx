import { DAY_MS, joinDetails } from '@serambi/contracts/common';
import type { Poll } from '@serambi/contracts/community';
import { minTouchTarget, spacing } from '@serambi/design-tokens';
import {
  Column,
  createStyles,
  Icon,
  PressableScale,
  Row,
  Text,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../common/time/use-now';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';

interface OptionBarProps {
  label: string;
  percent: number;
  isChosen: boolean;
  isLeading: boolean;
  isOpen: boolean;
}

function OptionBar({ label, percent, isChosen, isLeading, isOpen }: OptionBarProps): ReactElement {
  const styles = useStyles();
  const TextLayout = useIsNarrowLayout() ? Column : Row;
  return (
    <View style={[styles.option, isChosen && styles.chosenOption]}>
      <View style={[styles.fill, isLeading && styles.leadingFill, { width: `${percent}%` }]} />
      <Row gap="sm" style={styles.content}>
        {isChosen && <Icon name="checkmark-circle" size={20} color="accent" />}
        {isOpen && !isChosen && <Icon name="ellipse-outline" size={20} color="textSecondary" />}
        <TextLayout flex={1} style={styles.texts}>
          <Text style={styles.label}>{label}</Text>
          <Text variant="bodyStrong" isTabular style={styles.percent}>{`${percent}%`}</Text>
        </TextLayout>
      </Row>
    </View>
  );
}

export function PollResults({
  poll,
  onVote,
}: {
  poll: Poll;
  onVote(optionIndex: number): void;
}): ReactElement {
  const { t } = useTranslation('community');
  const { formatDuration } = useTimeFormatter();
  const remainingMs = Date.parse(poll.closesAt) - useNow();
  const isOpen = poll.canVote && remainingMs > 0;
  const maxVoteCount = Math.max(...poll.options.map(({ voteCount }) => voteCount));
  const remainingText =
    remainingMs >= DAY_MS
      ? t('poll.daysLeft', { count: Math.round(remainingMs / DAY_MS) })
      : t('poll.timeLeft', { duration: formatDuration(remainingMs) });

  return (
    <Column gap="sm">
      <Column gap="sm" role={isOpen ? 'radiogroup' : 'group'} aria-label={t('post.types.poll')}>
        {poll.options.map(({ label, voteCount }, index) => {
          const isChosen = index === poll.myOptionIndex;
          const percent = Math.round((100 * voteCount) / Math.max(poll.householdCount, 1));
          const bar = (
            <OptionBar
              key={label}
              label={label}
              percent={percent}
              isChosen={isChosen}
              isOpen={isOpen}
              isLeading={voteCount === maxVoteCount}
            />
          );
          if (!isOpen) return bar;
          return (
            <PressableScale
              key={label}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onVote(index)}
            >
              {bar}
            </PressableScale>
          );
        })}
      </Column>
      <Text variant="secondary" color="textSecondary">
        {joinDetails(
          t('poll.households', { count: poll.householdCount }),
          isOpen ? remainingText : t('poll.closed'),
        )}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    borderRadius: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  chosenOption: { borderColor: colors.accent },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.surfaceMuted },
  leadingFill: { backgroundColor: colors.accentSurface },
  content: {
    minHeight: minTouchTarget - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { columnGap: spacing.sm },
  label: { flexGrow: 1 },
  percent: { flexShrink: 0 },
}));
