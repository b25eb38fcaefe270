import { api } from '~/lib/react-query/api';

/** Where the server has paths to snap to, and their credit. Undefined until it is known. */
export const usePathData = () =>
  api.useQuery('get', '/paths', undefined, { staleTime: Infinity }).data;
