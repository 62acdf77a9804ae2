import { type Provider, saveRecommendationSchema } from '@serambi/contracts/community';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../common/session/session-context';
import { useOpenDialog } from '../community/dialogs/dialog-host';
import { TextSheet } from '../community/drafts/text-sheet';
import { buildIdParams } from '../community/queries';
import { PROVIDER_PATHS } from './invalidations';

/** Returns a function that opens the viewer's recommendation of `provider`, to add or edit it. */
export function useNoteEditor(provider: Provider): () => void {
  const { t } = useTranslation(['recommendations', 'common']);
  const { http } = useApi();
  const openDialog = useOpenDialog();
  const ownRecommendation = provider.recommendations.find(({ author }) => author.isMe);

  return () =>
    openDialog((props) => (
      <TextSheet
        title={t('note.title', { name: provider.name })}
        label={t('note.label')}
        hint={t('note.hint')}
        submitLabel={t(ownRecommendation ? 'common:save' : 'recommend')}
        draftKey={`recommendation.${provider.id}`}
        bodySchema={saveRecommendationSchema.shape.body.unwrap()}
        initialBody={ownRecommendation?.body ?? ''}
        saveBody={(body) =>
          http.PUT('/community/providers/{id}/recommendation', {
            ...buildIdParams(provider.id),
            body: { body },
          })
        }
        stalePaths={[...PROVIDER_PATHS, '/community/posts']}
        {...props}
      />
    ));
}
