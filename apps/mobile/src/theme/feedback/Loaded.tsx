import { isApiError } from '@tandem/core/api/errors';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Empty } from './Empty';
import { describeFailure, isOffline } from './failure';
import { Notice } from './Notice';
import { useColours } from '../look/skin';

export function Spinner() {
  const colours = useColours();
  return (
    <View className="grow items-center justify-center py-8">
      <ActivityIndicator aria-label="Loading" size="large" color={colours['accent-text']} />
    </View>
  );
}

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** Shown in place of an empty array, or of data that `isEmpty` says is. */
  empty?: ReactElement;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

const isEmptyArray = (data: unknown) => Array.isArray(data) && data.length === 0;

/** The loading, empty, error and offline states of whatever a screen fetches. */
export function Loaded<Data>({ query, empty, isEmpty = isEmptyArray, children }: Props<Data>) {
  const { data, error, refetch } = query;
  const offline = isOffline(error);

  // What the server says is gone, or no longer ours to see, is not shown from the cache.
  if (data === undefined || isApiError(error, 'notFound', 'adminOnly')) {
    if (!error) return <Spinner />;
    return (
      <Empty
        icon={offline ? CloudSlashIcon : WarningCircleIcon}
        title={offline ? 'No connection' : 'This did not load'}
        message={offline ? 'This will load when you are back online.' : describeFailure(error)}
        action={{ label: 'Try again', onPress: () => refetch() }}
      />
    );
  }
  return (
    <>
      {offline && <Notice icon={CloudSlashIcon} message="No connection. Showing what was saved." />}
      {Boolean(error) && !offline && (
        <Notice
          tone="warning"
          message="This could not be refreshed and may be out of date."
          action={{ label: 'Try again', onPress: () => refetch() }}
        />
      )}
      {empty && isEmpty(data) ? empty : children(data)}
    </>
  );
}
