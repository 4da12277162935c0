import { createElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { reportFault } from '../checks/faults';
import { files } from './files';
import { system } from './system';

const DRAWING_MS = 1000;

/** Like react-native-pdf on Android, it does not survive being taken away while it draws. */
export function Pdf(props) {
  const { uri } = props.source;
  const load = useEffectEvent(() =>
    files.exists(uri) ? props.onLoadComplete?.(1) : props.onError?.(new Error('No such file')),
  );
  useEffect(() => {
    const drawnAt = Date.now() + DRAWING_MS;
    load();
    return () => {
      if (Platform.OS !== 'android' || system.endingApp || Date.now() >= drawnAt) return;
      reportFault('The PDF viewer was taken away while it was drawing');
    };
  }, [uri]);
  return createElement('Pdf', props);
}
