import { ChevronRight } from 'lucide-react';
import Link from 'next/link';
import type { ReactElement, ReactNode } from 'react';

export function LinkRow({ href, children }: { href: string; children: ReactNode }): ReactElement {
  return (
    <li className="min-w-0">
      <Link
        href={href}
        prefetch={false}
        className="flex h-full items-center justify-between gap-3 rounded-control border p-3.5 hover:bg-background"
      >
        {children}
        <ChevronRight className="size-[18px] shrink-0 text-secondary" />
      </Link>
    </li>
  );
}
