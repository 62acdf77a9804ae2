import type { ContentSnapshot } from '@serambi/contracts/community';
import Image from 'next/image';
import type { ReactElement } from 'react';

interface SnapshotViewProps {
  snapshot: ContentSnapshot;
  caption?: string;
}

export function SnapshotView({
  snapshot: { title, body, photos },
  caption,
}: SnapshotViewProps): ReactElement {
  return (
    <figure className="flex flex-col gap-2 rounded-control border bg-background p-4 [overflow-wrap:anywhere]">
      {caption && (
        <figcaption className="text-overline uppercase text-secondary">{caption}</figcaption>
      )}
      {title && <p className="font-bold">{title}</p>}
      {body && <p className="whitespace-pre-line">{body}</p>}
      {photos.length > 0 && (
        <div className="mt-1 flex flex-wrap gap-2">
          {photos.map(({ id, url, thumbnailUrl }, index) => (
            <a key={id} href={url} target="_blank" rel="noreferrer" className="rounded-control">
              <Image
                unoptimized
                src={thumbnailUrl}
                alt={`Attachment ${index + 1}, opens full size`}
                width={96}
                height={96}
                className="size-24 rounded-control object-cover"
              />
            </a>
          ))}
        </div>
      )}
    </figure>
  );
}
