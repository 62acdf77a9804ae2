import type { ModerationCase } from '@serambi/contracts/community';
import { Badge } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { formatCount } from '../../common/format';
import { REPORT_REASONS } from './moderation-labels';

export function CaseReasons({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { heldFor, reports, householdCount, earlierRemovalCount } = moderationCase;
  return (
    <div className="flex flex-col gap-2">
      {heldFor && <p className="text-label">The word filter found “{heldFor.term}”</p>}
      {reports.length > 0 && (
        <div className="flex flex-wrap items-center gap-2">
          <p className="text-label">
            Reported by{' '}
            {householdCount > 0 ? formatCount(householdCount, 'household') : 'a former resident'}
          </p>
          {[...new Set(reports.map(({ reason }) => reason))].map((reason) => (
            <Badge key={reason} label={REPORT_REASONS[reason].label} />
          ))}
        </div>
      )}
      {reports
        .filter(({ note }) => note)
        .map(({ id, note }) => (
          <blockquote key={id} className="border-l-2 pl-3 text-secondary [overflow-wrap:anywhere]">
            {note}
          </blockquote>
        ))}
      {earlierRemovalCount > 0 && (
        <p className="text-caption text-warning">
          This member has had {formatCount(earlierRemovalCount, 'item')} removed before.
        </p>
      )}
    </div>
  );
}
