import type { ModerationCase } from '@serambi/contracts/community';
import { Badge, type BadgeProps, Button, Card } from '@serambi/ui-web';
import { Check, Eye, EyeOff, Trash2, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { useAction } from '../../common/api/use-action';
import { formatDateTime } from '../../common/format';
import { CaseReasons } from './case-reasons';
import { MemberSummary } from './member-summary';
import { MODERATION_ERROR_MESSAGES, TARGET_LABELS } from './moderation-labels';
import { useDecisionRequest } from './moderation-requests';
import { SnapshotView } from './snapshot-view';

const STATUS_BADGES: Record<ModerationCase['targetStatus'], BadgeProps> = {
  published: { label: 'Still visible', tone: 'info', icon: Eye },
  held: { label: 'Held for review', tone: 'warning', icon: EyeOff },
  hidden: { label: 'Hidden for now', tone: 'warning', icon: EyeOff },
  removed: { label: 'Removed', icon: EyeOff },
  deleted: { label: 'Deleted since', icon: Trash2 },
};

interface CaseCardProps {
  moderationCase: ModerationCase;
  onRemove: (options: { hasRestriction: boolean }) => void;
}

export function CaseCard({ moderationCase, onRemove }: CaseCardProps): ReactElement {
  const { author, targetType, targetStatus, snapshots, editedVersion, isUrgent, openedAt } =
    moderationCase;
  const decision = useAction({
    sendRequest: useDecisionRequest(moderationCase),
    errorMessages: MODERATION_ERROR_MESSAGES,
  });
  const title = `${TARGET_LABELS[targetType]} ${targetType === 'member' ? 'of' : 'by'} ${author.displayName}`;
  const versions = snapshots.map((snapshot, index) => ({
    snapshot,
    caption: index === 0 ? 'As reported' : `Edit ${index}, also reported`,
  }));
  if (editedVersion) versions.push({ snapshot: editedVersion, caption: 'As it is now' });
  return (
    <article aria-label={title}>
      <Card className={isUrgent ? 'border-accent' : undefined}>
        <div className="flex flex-wrap items-start justify-between gap-3">
          <MemberSummary member={author} title={<h2>{title}</h2>} />
          <div className="flex flex-wrap gap-2">
            {isUrgent && <Badge label="Urgent" tone="accent" icon={TriangleAlert} />}
            <Badge {...STATUS_BADGES[targetStatus]} />
          </div>
        </div>
        {versions.map(({ snapshot, caption }) => (
          <SnapshotView
            key={caption}
            snapshot={snapshot}
            caption={versions.length > 1 ? caption : undefined}
          />
        ))}
        <CaseReasons moderationCase={moderationCase} />
        <div className="grid grid-cols-2 items-center gap-2 border-t pt-4 sm:flex sm:flex-wrap">
          <p className="col-span-2 mr-auto text-caption text-secondary">
            {formatDateTime(openedAt)}
          </p>
          <Button
            variant="outline"
            icon={Check}
            isLoading={decision.isPending}
            onClick={() => decision.mutate({ decision: 'keep' })}
          >
            Keep
          </Button>
          <Button variant="destructive" onClick={() => onRemove({ hasRestriction: false })}>
            Remove
          </Button>
          <Button
            variant="destructive"
            className="col-span-2"
            onClick={() => onRemove({ hasRestriction: true })}
          >
            Remove and pause posting
          </Button>
        </div>
      </Card>
    </article>
  );
}
