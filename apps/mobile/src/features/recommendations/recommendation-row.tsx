import type { Provider, Recommendation } from '@serambi/contracts/community';
import { spacing } from '@serambi/design-tokens';
import { Column } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../common/go-back';
import { useApi } from '../../common/session/session-context';
import { LinkedText } from '../community/content/linked-text';
import { useContentMenu } from '../community/content/use-content-menu';
import { CompactAuthorLine } from '../community/members/author-line';
import { ModerationBanner } from '../community/moderation/moderation-banner';
import { buildIdParams } from '../community/queries';
import { useNoteEditor } from './use-note-editor';

interface RecommendationRowProps {
  provider: Provider;
  recommendation: Recommendation;
}

export function RecommendationRow({
  provider,
  recommendation,
}: RecommendationRowProps): ReactElement {
  const { t } = useTranslation('community');
  const { http } = useApi();
  const openContentMenu = useContentMenu();
  const editNote = useNoteEditor(provider);

  function openOptions(): void {
    openContentMenu({
      kind: 'recommendation',
      item: recommendation,
      editItem: editNote,
      deleteItem: () =>
        http.DELETE('/community/providers/{id}/recommendation', buildIdParams(provider.id)),
      // A provider is listed only while it has a visible recommendation.
      onHidden: provider.recommendations.length === 1 ? goBack : undefined,
    });
  }

  return (
    <Column gap="sm" style={{ paddingVertical: spacing.md }}>
      <CompactAuthorLine
        item={recommendation}
        optionsLabel={t('content.options.recommendation')}
        onOpenOptions={openOptions}
      />
      <ModerationBanner notice={recommendation.moderation} />
      <LinkedText text={recommendation.body} />
    </Column>
  );
}
