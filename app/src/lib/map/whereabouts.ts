import type { LatLng } from '@route-crew/core/geo/point';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

export type Whereabouts =
  | { status: 'found'; at: LatLng }
  | { status: 'unasked' | 'denied' | 'unavailable'; at?: undefined };

const FRESH_MS = 30_000;
const FIX_DUE_MS = 10_000;

async function currentPosition(): Promise<Whereabouts> {
  // Without `maximumAge` a browser answers with a position of any age.
  const options = { accuracy: Location.Accuracy.High, maximumAge: FRESH_MS };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const fix = await Promise.race([
    Location.getCurrentPositionAsync(options),
    new Promise<null>(resolve => {
      timer = setTimeout(() => resolve(null), FIX_DUE_MS);
    }),
  ]).finally(() => clearTimeout(timer));
  return fix
    ? { status: 'found', at: [fix.coords.latitude, fix.coords.longitude] }
    : { status: 'unavailable' };
}

/** One position, if it can be had. Only `mayPrompt` shows the system's prompt, or its settings once it asks no more. */
export async function findWhereabouts(
  mayPrompt: boolean,
): Promise<Whereabouts> {
  try {
    const before = await Location.getForegroundPermissionsAsync();
    if (mayPrompt && !before.granted && !before.canAskAgain) {
      await Linking.openSettings();
      return { status: 'denied' };
    }
    const { status } = mayPrompt
      ? await Location.requestForegroundPermissionsAsync()
      : before;
    if (status === 'granted') return await currentPosition();
    return { status: status === 'denied' ? 'denied' : 'unasked' };
  } catch {
    return { status: 'unavailable' };
  }
}
