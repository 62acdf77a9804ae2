import { createContext, use } from 'react';

/** Height of the system bar that overlaps a screen's body: 0 above a tab bar or a footer. */
export const BottomInsetContext = createContext(0);

export function useBottomInset(): number {
  return use(BottomInsetContext);
}
