import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useSyncExternalStore } from 'react';
import { queryClient } from './client';

/**
 * Follows what `read` finds in the query cache. A covered screen catches up only when it is uncovered, so
 * that saving a draft does not render every screen under the editor.
 */
export function useCached<Value>(read: () => Value): Value {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopFollowing = queryClient.getQueryCache().subscribe(({ type }) => {
        if (type === 'updated' && navigation?.isFocused() !== false) notify();
      });
      const stopWaiting = navigation?.addListener('focus', notify);
      return () => {
        stopFollowing();
        stopWaiting?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, read);
}
