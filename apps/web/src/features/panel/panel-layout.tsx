import { Logo } from '@serambi/ui-web';
import type { ReactElement, ReactNode } from 'react';
import { EstateIllustration } from '../../common/estate-illustration';

interface PanelLayoutProps {
  overline: string;
  title: string;
  children: ReactNode;
}

/** Fills its parent, with the estate's name above the view or, in landscape, beside it. */
export function PanelLayout({ overline, title, children }: PanelLayoutProps): ReactElement {
  return (
    <div className="size-full touch-manipulation bg-background [container-type:size]">
      <div className="flex size-full flex-col wide:flex-row">
        <div className="flex h-[17%] min-h-32 shrink-0 select-none justify-between overflow-hidden bg-accent-surface wide:h-full wide:w-2/5 wide:flex-col dark:bg-surface">
          <div className="flex min-w-0 flex-col justify-center gap-1 py-3 pl-8 wide:p-10">
            <Logo className="mb-10 hidden wide:inline-flex" />
            <p className="font-bold text-accent text-sm uppercase tracking-wider">{overline}</p>
            <h1 className="line-clamp-2 text-title tracking-tight wide:line-clamp-3 wide:text-[length:4cqw] wide:leading-tight">
              {title}
            </h1>
          </div>
          <EstateIllustration className="h-full max-w-[50%] shrink-0 wide:h-auto wide:max-w-none" />
        </div>
        <div className="flex min-h-0 min-w-0 flex-1 overflow-y-auto px-8 py-5">
          <div className="m-auto flex w-full max-w-lg flex-col gap-[clamp(0.625rem,2cqh,1.5rem)]">
            {children}
          </div>
        </div>
      </div>
    </div>
  );
}
