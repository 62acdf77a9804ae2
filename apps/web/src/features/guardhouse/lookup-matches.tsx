import type { PassLookup, StaffPass } from '@serambi/contracts/passes';
import { OctagonX, SearchX, Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { PassRow } from './pass-row';
import { ShortcutButton } from './shortcut-button';
import { Verdict, type VerdictProps } from './verdict';

function getLookupVerdict({ method, items, hasMore }: PassLookup, query: string): VerdictProps {
  if (items.length > 0) {
    return {
      tone: 'neutral',
      icon: Users,
      title: `${hasMore ? 'Many' : items.length} passes match`,
      message: hasMore
        ? 'Choose one, or search again with more detail.'
        : 'Choose the visitor in front of you.',
    };
  }
  if (method === 'search') {
    return {
      tone: 'warning',
      icon: SearchX,
      title: 'No pass for today',
      message: `Nothing matches “${query}”. Try the unit, like 05-12, or log them as a visitor.`,
    };
  }
  const subject = method === 'short_code' ? query : 'This code';
  return {
    tone: 'accent',
    icon: OctagonX,
    title: 'Code not recognised',
    message: `${subject} isn’t a pass for this estate, or the host has replaced it.`,
  };
}

interface LookupMatchesProps {
  lookup: PassLookup;
  query: string;
  onSelect: (pass: StaffPass) => void;
  onClear: () => void;
}

/** The result of a lookup that found no pass, or several. */
export function LookupMatches({
  lookup,
  query,
  onSelect,
  onClear,
}: LookupMatchesProps): ReactElement {
  return (
    <>
      <Verdict {...getLookupVerdict(lookup, query)} />
      <div className="divide-y">
        {lookup.items.map((pass, index) => (
          <PassRow
            key={pass.id}
            pass={pass}
            autoFocus={index === 0}
            onClick={() => onSelect(pass)}
          />
        ))}
        <div className="p-5 md:p-6">
          <ShortcutButton shortcut="Escape" variant="outline" className="w-full" onClick={onClear}>
            Next visitor
          </ShortcutButton>
        </div>
      </div>
    </>
  );
}
