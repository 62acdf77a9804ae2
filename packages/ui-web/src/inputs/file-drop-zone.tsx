import { FileUp } from 'lucide-react';
import type { ReactElement } from 'react';
import { IconCircle } from '../display/icon-circle';
import { Summary } from '../display/summary';

interface FileDropZoneProps {
  label: string;
  title: string;
  hint: string;
  accept: string;
  onSelect: (file: File) => void;
}

/** The transparent native input covers the zone, so it takes clicks, keys and dropped files. */
export function FileDropZone({
  label,
  title,
  hint,
  accept,
  onSelect,
}: FileDropZoneProps): ReactElement {
  return (
    <div className="relative rounded-control border border-dashed border-input-border bg-background p-5 outline-2 outline-accent hover:border-accent has-[:focus-visible]:outline">
      <Summary
        leading={<IconCircle icon={FileUp} className="size-12" />}
        title={title}
        detail={hint}
      />
      <input
        type="file"
        aria-label={label}
        accept={accept}
        className="absolute inset-0 size-full cursor-pointer opacity-0"
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) onSelect(file);
          // Choosing the same file again, after correcting it, must fire another change.
          target.value = '';
        }}
      />
    </div>
  );
}
