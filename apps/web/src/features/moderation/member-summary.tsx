import type { ModeratedMember } from '@serambi/contracts/community';
import { Avatar, Summary } from '@serambi/ui-web';
import type { ReactElement, ReactNode } from 'react';

interface MemberSummaryProps {
  member: ModeratedMember;
  title?: ReactNode;
}

/** A member with the resident's name and unit, which only managers see. */
export function MemberSummary({
  member,
  title = member.displayName,
}: MemberSummaryProps): ReactElement {
  const identity = member.residentName ? (
    <>
      {member.residentName}, <span className="inline-block">{member.unitLabel}</span>
    </>
  ) : (
    'Moved out'
  );
  return <Summary leading={<Avatar name={member.displayName} />} title={title} detail={identity} />;
}
