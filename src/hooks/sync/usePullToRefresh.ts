import {useState} from 'react';
import {useUserScope} from '../session/useUserScope';

/** Returns the Screen props that refetch everything when the user pulls down. */
export function usePullToRefresh(): {isRefreshing: boolean; onRefresh: () => void} {
  const {connection} = useUserScope();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void connection.refresh().then(() => setIsRefreshing(false));
    },
  };
}
