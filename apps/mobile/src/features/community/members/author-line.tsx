import { joinDetails } from '@serambi/contracts/common';
import type { Post } from '@serambi/contracts/community';
import { minTouchTarget, spacing } from '@serambi/design-tokens';
import { Column, IconButton, PressableScale, Row, Text } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { MemberAvatar } from './member-avatar';
import { useMemberText } from './use-member-text';

interface AuthorLineProps {
  item: Pick<Post, 'author' | 'createdAt' | 'isEdited'>;
  avatarSize?: number;
  trailing?: ReactNode;
}

/** Who wrote an item and when. It opens their member card, which a former resident lacks. */
export function AuthorLine({
  item: { author, createdAt, isEdited },
  avatarSize,
  trailing,
}: AuthorLineProps): ReactElement {
  const { t } = useTranslation('community');
  const { getMemberName, getBlockLabel } = useMemberText();
  const { formatElapsed } = useTimeFormatter();
  const identity = (
    <Row gap="md" style={styles.identity}>
      <MemberAvatar member={author} size={avatarSize} />
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {getMemberName(author)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {joinDetails(
            getBlockLabel(author.block),
            formatElapsed(createdAt),
            isEdited && t('content.edited'),
          )}
        </Text>
      </Column>
    </Row>
  );

  return (
    <Row gap="sm">
      <Column flex={1}>
        {author.isFormerResident ? (
          identity
        ) : (
          <PressableScale onPress={() => router.navigate(`/community/members/${author.id}`)}>
            {identity}
          </PressableScale>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

interface CompactAuthorLineProps extends Pick<AuthorLineProps, 'item'> {
  optionsLabel: string;
  onOpenOptions(): void;
}

/** The author line of a comment or a note, which ends with the button of its menu. */
export function CompactAuthorLine({
  item,
  optionsLabel,
  onOpenOptions,
}: CompactAuthorLineProps): ReactElement {
  return (
    <Column style={{ marginRight: -10, marginBottom: -spacing.xs }}>
      <AuthorLine
        item={item}
        avatarSize={34}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            color="textSecondary"
            accessibilityLabel={optionsLabel}
            onPress={onOpenOptions}
          />
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({ identity: { minHeight: minTouchTarget } });
