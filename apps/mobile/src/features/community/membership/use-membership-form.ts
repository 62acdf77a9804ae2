import {
  type Membership,
  type SaveMembershipInput,
  saveMembershipSchema,
} from '@serambi/contracts/community';
import { type SchemaForm, useSchemaForm } from '../../../common/forms/use-schema-form';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import { useApi } from '../../../common/session/session-context';
import { COMMUNITY_PATHS } from '../invalidations';

interface MembershipForm {
  form: SchemaForm<SaveMembershipInput, SaveMembershipInput>;
  saveMembership(): Promise<void>;
}

/** The form that joins Community, when `membership` is null, or edits the member's profile. */
export function useMembershipForm(
  membership: Membership | null,
  onSaved?: () => void,
): MembershipForm {
  const { http } = useApi();
  const invalidatePaths = useInvalidatePaths();
  const form = useSchemaForm(saveMembershipSchema, {
    namespace: 'community',
    defaultValues: {
      displayName: membership?.displayName ?? '',
      photoId: membership?.photoId ?? null,
      isBlockVisible: membership?.isBlockVisible ?? true,
      // Join's submit button is the acceptance.
      hasAcceptedRules: true,
    },
  });
  const saveMembership = form.createSubmitHandler(async (body) => {
    await http.PUT('/community/membership', { body });
    await invalidatePaths(...COMMUNITY_PATHS);
    onSaved?.();
  });
  return { form, saveMembership };
}
