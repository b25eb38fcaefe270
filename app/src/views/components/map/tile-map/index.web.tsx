import { useEffect, useState, type ComponentType } from 'react';
import type { TileMapProps } from '../surface';

export const DRAWS_OWN_PATHS: boolean = true;

/** MapLibre is a megabyte, so it is fetched when the first map is shown. */
export function TileMap(props: TileMapProps) {
  const [engine, setEngine] = useState<{
    LibreMap: ComponentType<TileMapProps>;
  }>();
  const { onStatus } = props;
  useEffect(() => {
    import('./libre/map').then(setEngine, () => onStatus('unavailable'));
  }, [onStatus]);
  return engine ? <engine.LibreMap {...props} /> : null;
}
