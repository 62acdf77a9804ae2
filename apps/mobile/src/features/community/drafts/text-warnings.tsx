import { findHeldTerm, findTextWarnings } from '@serambi/contracts/community';
import { Banner } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Tells the author, before sending, what the word filter finds in public text. */
export function TextWarnings({
  text,
  isListing,
}: {
  text: string;
  isListing?: boolean;
}): ReactElement[] {
  const { t } = useTranslation('community');
  const heldTerm = findHeldTerm(text, { isListing });
  const messages = [
    ...(heldTerm ? [t(`warnings.${heldTerm.rule}`, { term: heldTerm.term })] : []),
    ...findTextWarnings(text).map((warning) => t(`warnings.${warning}`)),
  ];
  return messages.map((message) => <Banner key={message} tone="warning" message={message} />);
}
