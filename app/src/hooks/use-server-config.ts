import { api } from '~/lib/react-query/api';

/** What this server offers: sample content and the simulated runner, and sign-in providers. */
export const useServerConfig = () =>
  api.useQuery('get', '/config', undefined, { staleTime: 60_000 }).data;
