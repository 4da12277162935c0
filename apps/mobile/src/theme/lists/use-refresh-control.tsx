import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useColours } from '../look/skin';
import { showFailure } from '../feedback/toast';

/** Pull to refresh, which only a phone has. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  const colours = useColours();
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const refresh = () => {
    setRefreshing(true);
    void onRefresh()
      .catch(showFailure)
      .finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colours['accent-text']}
      colors={[colours.accent]}
    />
  );
}
