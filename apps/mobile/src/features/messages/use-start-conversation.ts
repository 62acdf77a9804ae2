import type { StartConversationInput } from '@serambi/contracts/community';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useErrorToast } from '../../common/i18n/use-error-toast';
import { useApi } from '../../common/session/session-context';
import { buildIdParams } from '../community/queries';
import { useFocusedNavigation } from '../community/use-focused-navigation';

/** Opens the conversation with the author of a post, comment or listing, creating it if needed. */
export function useStartConversation(): {
  startConversation(target: StartConversationInput): void;
  isPending: boolean;
} {
  const queryClient = useQueryClient();
  const navigateIfFocused = useFocusedNavigation();
  const { mutate, isPending } = useApi().useMutation('post', '/community/conversations', {
    onSuccess(conversation) {
      queryClient.setQueryData(
        ['get', '/community/conversations/{id}', buildIdParams(conversation.id)],
        conversation,
      );
      navigateIfFocused(() => router.navigate(`/community/conversations/${conversation.id}`));
    },
    onError: useErrorToast('community'),
  });
  return { startConversation: (body) => mutate({ body }), isPending };
}
