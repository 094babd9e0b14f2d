import { type ReactNode, useDeferredValue } from 'react';

/** For the end of a long screen: it is rendered once the part in view is on display. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
