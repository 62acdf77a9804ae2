import { useSearchParams } from 'next/navigation';
import { replaceUrlParameters } from './url-state';

/** Props for `Tabs` that keep the selected tab in the URL, so that it can be linked to. */
export function useTabParameter<Value extends string>(
  values: readonly [Value, ...Value[]],
): { value: Value; onValueChange: (value: Value) => void } {
  const parameter = useSearchParams().get('tab');
  return {
    value: values.find((value) => value === parameter) ?? values[0],
    onValueChange: (tab) => replaceUrlParameters({ tab }),
  };
}
