import { useState } from 'react';
import { useOnline } from '~/hooks/use-online';
import { isDrawn, type TileStatus } from './surface';

/** How the tiles are doing. A new `attempt` starts them afresh, as coming back online does. */
export function useTiles() {
  const [status, setStatus] = useState<TileStatus>('starting');
  const [attempt, setAttempt] = useState(0);
  const failed = status === 'patchy' || status === 'unavailable';
  const retry = () => {
    setStatus('starting');
    setAttempt(attempt + 1);
  };

  const online = useOnline();
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && failed) retry();
  }

  const drawn = isDrawn(status);
  return { status, setStatus, attempt, failed, drawn, retry };
}
