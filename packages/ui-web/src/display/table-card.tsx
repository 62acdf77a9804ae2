import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '../buttons/button';
import { Card } from './card';

interface TableCardProps {
  /** Search and select fields, which wrap on a narrow screen. */
  filters?: ReactNode;
  children: ReactNode;
}

export function TableCard({ filters, children }: TableCardProps): ReactElement {
  return (
    <Card className="gap-0 p-0">
      {filters && (
        <div className="flex flex-wrap items-start gap-3 border-b p-4 md:px-5 max-md:[&>*]:grow">
          {filters}
        </div>
      )}
      {children}
    </Card>
  );
}

interface PaginationProps {
  summary: string;
  isLoading: boolean;
  /** Undefined on the first page. */
  onPrevious: (() => void) | undefined;
  /** Undefined on the last page. */
  onNext: (() => void) | undefined;
}

export function Pagination({
  summary,
  isLoading,
  onPrevious,
  onNext,
}: PaginationProps): ReactElement {
  return (
    <div className="flex items-center gap-2 border-t px-4 py-3 md:px-5">
      <p aria-live="polite" className="mr-auto text-caption text-secondary">
        {summary}
      </p>
      <IconButton
        variant="outline"
        size="small"
        icon={ChevronLeft}
        label="Previous page"
        isRepeatable
        disabled={!onPrevious}
        onClick={onPrevious}
      />
      <IconButton
        variant="outline"
        size="small"
        icon={ChevronRight}
        label="Next page"
        isRepeatable
        disabled={!onNext}
        isLoading={isLoading}
        onClick={onNext}
      />
    </div>
  );
}
