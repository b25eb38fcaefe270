import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

/** Keeps the screen on until the returned function is called. A refusal, as in battery saving, is ignored. */
export function keepAwake(tag: string): () => void {
  const activate = () => activateKeepAwakeAsync(tag).catch(() => {});
  let activated = activate();
  // A browser lets go whenever its tab is hidden.
  const listener = AppState.addEventListener('change', state => {
    if (state === 'active') activated = activate();
  });
  return () => {
    listener.remove();
    activated.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
