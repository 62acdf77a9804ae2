import Link from 'next/link';
import { usePathname } from 'next/navigation';
import { type ReactElement, useId } from 'react';
import { useStaffSession } from '../auth/staff-session';
import { useAttention } from '../dashboard/use-attention';
import {
  findNavigationItem,
  isItemEnabled,
  type NavigationItem,
  navigationGroups,
} from './navigation';

interface NavigationLinkProps {
  item: NavigationItem;
  waitingCount: number | undefined;
  onNavigate?: () => void;
}

/** On a short screen, the current page's link may be below the sidebar's visible part. */
function revealLink(link: HTMLAnchorElement | null): void {
  // `scrollIntoView` would also move the starting point of keyboard navigation.
  const scroller = link?.closest('nav')?.parentElement;
  if (!link || !scroller) return;
  const overflow = link.getBoundingClientRect().bottom - scroller.getBoundingClientRect().bottom;
  if (overflow > 0) scroller.scrollBy(0, overflow + link.offsetHeight / 2);
}

function NavigationLink({ item, waitingCount, onNavigate }: NavigationLinkProps): ReactElement {
  const isCurrent = findNavigationItem(usePathname()) === item;
  const countId = useId();
  return (
    <li className="relative flex items-center">
      <Link
        ref={isCurrent ? revealLink : undefined}
        href={item.href}
        prefetch={false}
        aria-current={isCurrent ? 'page' : undefined}
        aria-describedby={waitingCount ? countId : undefined}
        onClick={onNavigate}
        className={`flex h-11 flex-1 items-center gap-3 rounded-control px-3 text-label outline-offset-[-2px] lg:h-9 lg:[@media(max-height:860px)]:h-8 ${isCurrent ? 'bg-accent-surface text-accent' : 'hover:bg-background [&>svg]:text-secondary'}`}
      >
        <item.icon className="size-[18px] shrink-0" />
        {item.label}
      </Link>
      {Boolean(waitingCount) && (
        <span
          id={countId}
          className="pointer-events-none absolute right-3 min-w-5 rounded-full bg-accent px-1.5 text-center text-xs font-bold leading-5 text-on-accent"
        >
          {waitingCount}
          <span className="sr-only"> needing attention</span>
        </span>
      )}
    </li>
  );
}

export function NavigationLinks({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  const { estate } = useStaffSession();
  const { data: attention } = useAttention();
  const groups = navigationGroups
    .map(({ label, items }) => ({
      label,
      items: items.filter((item) => isItemEnabled(item, estate.enabledFeatures)),
    }))
    .filter((group) => group.items.length > 0);
  return (
    <nav aria-label="Console" className="flex flex-col gap-3.5 lg:[@media(max-height:860px)]:gap-2">
      {groups.map((group, index) => (
        <div key={group.label}>
          {index > 0 && (
            <p className="mb-1 px-3 text-overline uppercase tracking-wider text-secondary">
              {group.label}
            </p>
          )}
          <ul>
            {group.items.map((item) => (
              <NavigationLink
                key={item.href}
                item={item}
                waitingCount={attention && item.countWaiting?.(attention)}
                onNavigate={onNavigate}
              />
            ))}
          </ul>
        </div>
      ))}
    </nav>
  );
}
