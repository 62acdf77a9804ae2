import { COMMUNITY_LIMITS } from '@serambi/contracts/community';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../common/session/session-context';
import { buildIdParams } from '../../community/queries';
import { useCommunityRequest } from '../../community/use-community-request';
import { LISTING_PATHS } from '../invalidations';

interface SellerActions {
  isPending: boolean;
  /** `conversationId` names the buyer's enquiry, and is null for a buyer outside the app. */
  reserveListing(conversationId: string | null): void;
  markSold(conversationId: string | null): void;
  releaseListing(): void;
  undoSold(): void;
  renewListing(): void;
}

export function useSellerActions(listingId: string): SellerActions {
  const { t } = useTranslation('market');
  const { http } = useApi();
  const { runRequest, isPending } = useCommunityRequest();
  const params = buildIdParams(listingId);
  const changeStatus = (sendRequest: () => Promise<unknown>, successMessage?: string): void =>
    runRequest({ sendRequest, successMessage, stalePaths: LISTING_PATHS });

  return {
    isPending,
    reserveListing: (conversationId) =>
      changeStatus(() =>
        http.POST('/community/listings/{id}/reserve', { ...params, body: { conversationId } }),
      ),
    markSold: (conversationId) =>
      changeStatus(() =>
        http.POST('/community/listings/{id}/mark-sold', { ...params, body: { conversationId } }),
      ),
    releaseListing: () => changeStatus(() => http.POST('/community/listings/{id}/release', params)),
    undoSold: () => changeStatus(() => http.POST('/community/listings/{id}/undo-sold', params)),
    renewListing: () =>
      changeStatus(
        () => http.POST('/community/listings/{id}/renew', params),
        t('seller.renewed', { days: COMMUNITY_LIMITS.listingLifetimeDays }),
      ),
  };
}
