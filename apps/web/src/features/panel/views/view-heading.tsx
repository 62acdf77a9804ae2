import { IconButton } from '@serambi/ui-web';
import { ArrowLeft } from 'lucide-react';
import type { ReactElement } from 'react';

interface ViewHeadingProps {
  title: string;
  message: string;
  onBack?(): void;
}

export function ViewHeading({ title, message, onBack }: ViewHeadingProps): ReactElement {
  return (
    <div className="flex select-none items-center gap-4">
      {onBack && (
        <IconButton
          isRepeatable
          label="Back"
          icon={ArrowLeft}
          variant="outline"
          size="large"
          className="rounded-full"
          onClick={onBack}
        />
      )}
      <div className="min-w-0">
        <h2 className="text-title tracking-tight">{title}</h2>
        <p className="text-lg text-secondary">{message}</p>
      </div>
    </div>
  );
}
