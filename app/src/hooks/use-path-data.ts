import type { Bounds } from '@route-crew/core/geo/bounds';
import type { Point } from '@route-crew/core/geo/point';
import { useQuery } from '@tanstack/react-query';
import { send } from '~/lib/react-query/send';
import { serverUrl } from '~/lib/server-url';

type PathData = { bounds: Bounds; centre: Point; attribution: string };

/** Where the server has paths to snap to, and their credit. Undefined until it is known. */
export const usePathData = () =>
  useQuery({
    queryKey: ['paths'],
    queryFn: async (): Promise<PathData> =>
      (await send(new Request(`${serverUrl}/paths`))).json(),
    staleTime: Infinity,
  }).data;
