import type { Member } from '@serambi/contracts/community';
import { IconCircle } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { AuthenticatedAvatar } from '../../../common/images/authenticated-image';
import { useMemberText } from './use-member-text';

export function MemberAvatar({ member, size }: { member: Member; size?: number }): ReactElement {
  const { getMemberName } = useMemberText();
  return member.isFormerResident ? (
    <IconCircle icon="person-outline" tone="neutral" size={size} />
  ) : (
    <AuthenticatedAvatar name={getMemberName(member)} path={member.photoUrl} size={size} />
  );
}
