import { useSearchParams } from 'next/navigation';
import { useState } from 'react';

/** Sets or removes query parameters of the current history entry, and keeps the others. */
export function replaceUrlParameters(values: Record<string, string | undefined>): void {
  const url = new URL(window.location.href);
  const previousQuery = url.searchParams.toString();
  for (const [name, value] of Object.entries(values)) {
    if (value) url.searchParams.set(name, value);
    else url.searchParams.delete(name);
  }
  if (url.searchParams.toString() !== previousQuery) window.history.replaceState(null, '', url);
}

/** A filter that survives a reload and Back. A URL value outside `options` is ignored. */
export function useUrlFilter<Value extends string = string>(
  name: string,
  options?: readonly { value: Value }[],
): [Value | undefined, (value: Value | undefined) => void] {
  const parameter = useSearchParams().get(name) ?? undefined;
  const isAllowed = options?.some((option) => option.value === parameter) ?? true;
  const [value, setValue] = useState(isAllowed ? (parameter as Value | undefined) : undefined);
  function changeValue(nextValue: Value | undefined): void {
    setValue(nextValue);
    replaceUrlParameters({ [name]: nextValue });
  }
  return [value, changeValue];
}
