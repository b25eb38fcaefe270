import Constants from 'expo-constants';
import { useEffect } from 'react';
import type { TileMapProps } from '../surface';
import { GoogleMap } from './google/map';

export const DRAWS_OWN_PATHS: boolean = false;

export function TileMap(props: TileMapProps) {
  // Mounting Google's map without a key crashes Android.
  const hasKey = Constants.expoConfig?.extra?.hasMapKey === true;
  const { onStatus } = props;
  useEffect(() => {
    if (!hasKey) onStatus('unavailable');
  }, [hasKey, onStatus]);
  return hasKey ? <GoogleMap {...props} /> : null;
}
