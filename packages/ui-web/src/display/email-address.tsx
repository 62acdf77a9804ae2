import type { ReactElement } from 'react';

/** Wraps before the `@` instead of inside a word. A `wbr` adds nothing to copied text. */
export function EmailAddress({ email }: { email: string }): ReactElement {
  const [localPart, ...domainParts] = email.split(/(?=@)/);
  return (
    <span>
      {localPart}
      <wbr />
      {domainParts}
    </span>
  );
}
