import { type ReactNode, useDeferredValue } from 'react';

/** For the end of a long screen: it is rendered in the background, after the first frame of what is above it. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
