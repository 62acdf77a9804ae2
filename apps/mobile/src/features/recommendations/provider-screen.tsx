import { formatPhone } from '@serambi/contracts/auth';
import type { Provider, ProviderSummary } from '@serambi/contracts/community';
import { spacing } from '@serambi/design-tokens';
import {
  Badge,
  Button,
  Card,
  Column,
  IconCircle,
  ListGroup,
  Row,
  Section,
  SkeletonList,
  StackScreen,
  Text,
} from '@serambi/ui-mobile';
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createRefreshHandler } from '../../common/queries/paged-list-props';
import { useIsFeatureEnabled } from '../../common/resident/resident-context';
import { useApi } from '../../common/session/session-context';
import { ItemScreen } from '../community/item-screen';
import { useCanPost } from '../community/membership/membership-context';
import { findCachedItem } from '../community/posts/post-cache';
import { buildIdParams, persistedContentQuery } from '../community/queries';
import { useOpenAddress } from '../more/use-open-address';
import { PROVIDER_ICONS } from './provider-categories';
import { RecommendationRow } from './recommendation-row';
import { useNoteEditor } from './use-note-editor';

/** `children` are actions that follow Call. */
function ProviderProfile({
  provider: { name, phone, category, householdCount },
  children,
}: PropsWithChildren<{ provider: ProviderSummary }>): ReactElement {
  const { t } = useTranslation('recommendations');
  const openAddress = useOpenAddress();
  return (
    <Card gap="lg" style={{ paddingTop: spacing.xxl }}>
      <Column align="center" gap="sm">
        <IconCircle {...PROVIDER_ICONS[category]} size={72} />
        <Text role="heading" variant="subtitle" align="center">
          {name}
        </Text>
        <Text selectable color="textSecondary" isTabular>
          {formatPhone(phone)}
        </Text>
        <Badge
          tone="success"
          icon="ribbon-outline"
          label={t('households', { count: householdCount })}
        />
      </Column>
      <Row wrap gap="sm">
        <Button
          variant="tinted"
          size="small"
          icon="call-outline"
          label={t('call')}
          onPress={() => openAddress(`tel:${phone}`, phone)}
          style={styles.action}
        />
        {children}
      </Row>
    </Card>
  );
}

function ProviderDetail({
  provider,
  onRefresh,
}: {
  provider: Provider;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation('recommendations');
  const canPost = useCanPost();
  const hasPasses = useIsFeatureEnabled('passes');
  const editNote = useNoteEditor(provider);
  const { name, category } = provider;

  return (
    <StackScreen
      title={t(`categories.${category}`)}
      onRefresh={onRefresh}
      footer={
        hasPasses && (
          <Button
            icon="ticket-outline"
            label={t('createPass')}
            onPress={() =>
              router.navigate({ pathname: '/passes/new', params: { visitorName: name } })
            }
          />
        )
      }
    >
      <ProviderProfile provider={provider}>
        {canPost && !provider.isRecommendedByMe && (
          <Button
            variant="tinted"
            size="small"
            icon="thumbs-up-outline"
            label={t('recommendToo')}
            onPress={editNote}
            style={styles.action}
          />
        )}
      </ProviderProfile>
      <Section title={t('notes')}>
        <ListGroup>
          {provider.recommendations.map((recommendation) => (
            <RecommendationRow
              key={recommendation.id}
              provider={provider}
              recommendation={recommendation}
            />
          ))}
        </ListGroup>
      </Section>
    </StackScreen>
  );
}

export function ProviderScreen(): ReactElement {
  const { t } = useTranslation('recommendations');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi().useQuery(
    'get',
    '/community/providers/{id}',
    buildIdParams(id),
    persistedContentQuery,
  );
  const summary = findCachedItem<ProviderSummary>(useQueryClient(), '/community/providers', id);
  return (
    <ItemScreen
      title={t(summary ? `categories.${summary.category}` : 'title')}
      query={query}
      preview={summary && <ProviderProfile provider={summary} />}
      skeleton={<SkeletonList rowCount={2} />}
    >
      {(provider) => (
        <ProviderDetail provider={provider} onRefresh={createRefreshHandler(query.refetch)} />
      )}
    </ItemScreen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
