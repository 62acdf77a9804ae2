import { spacing } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../buttons/button';
import { IconCircle } from '../display/icon-circle';
import { FadeIn } from '../primitives/fade-in';
import type { IconName } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import type { Tone } from '../theme/tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <FadeIn style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="tinted" {...action} />}
    </FadeIn>
  );
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'title' | 'message'> {
  icon?: IconName;
  retryLabel: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  icon = 'alert-circle-outline',
  retryLabel,
  onRetry,
  isRetrying,
  ...props
}: ErrorStateProps): ReactElement {
  return (
    <View role="alert">
      <EmptyState
        icon={icon}
        tone="warning"
        action={{ label: retryLabel, icon: 'refresh', onPress: onRetry, isLoading: isRetrying }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xxxl },
  text: { width: '100%', maxWidth: 300 },
});
