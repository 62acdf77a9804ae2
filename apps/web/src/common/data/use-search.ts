import { useSearchParams } from 'next/navigation';
import { useEffect, useState } from 'react';
import { replaceUrlParameters } from '../url-state';

const DEBOUNCE_MS = 200;

interface Search {
  /** The trimmed text once typing pauses, or undefined when it is empty. */
  q: string | undefined;
  /** Props for `SearchField`. */
  searchProps: { value: string; onValueChange: (value: string) => void };
}

export function useSearch(initialValue = ''): Search {
  const [value, onValueChange] = useState(initialValue);
  const [q, setQ] = useState(initialValue.trim() || undefined);
  useEffect(() => {
    const timer = setTimeout(() => setQ(value.trim() || undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return { q, searchProps: { value, onValueChange } };
}

/** A page's main search, which survives a reload and Back, and can be linked to with `?q=`. */
export function useUrlSearch(): Search {
  const search = useSearch(useSearchParams().get('q') ?? '');
  useEffect(() => replaceUrlParameters({ q: search.q }), [search.q]);
  return search;
}
