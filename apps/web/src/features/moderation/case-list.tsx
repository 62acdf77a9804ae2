import { flattenPages } from '@serambi/api-client';
import type { ModerationCasePage } from '@serambi/contracts/community';
import { Button, Card, EmptyState } from '@serambi/ui-web';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { ShieldCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { QueryView } from '../../common/data/query-view';
import { useDialog } from '../../common/forms/use-dialog';
import { CaseCard } from './case-card';
import { RemovalDialog } from './removal-dialog';

interface CaseListProps {
  query: UseInfiniteQueryResult<InfiniteData<ModerationCasePage>, unknown>;
}

export function CaseList({ query }: CaseListProps): ReactElement {
  const { dialog, openDialog } = useDialog();
  const cases = flattenPages(query.data);
  return (
    <div className="flex max-w-3xl flex-col gap-4">
      <QueryView query={query}>
        {() =>
          cases.length > 0 ? (
            cases.map((moderationCase) => (
              <CaseCard
                key={moderationCase.id}
                moderationCase={moderationCase}
                onRemove={(options) => openDialog(RemovalDialog, { moderationCase, ...options })}
              />
            ))
          ) : (
            <Card>
              <EmptyState
                icon={ShieldCheck}
                tone="success"
                title="Nothing to review"
                message="We email you each morning that something is waiting, and at once if it’s urgent."
              />
            </Card>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="outline"
          isLoading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          Show more
        </Button>
      )}
      {dialog}
    </div>
  );
}
