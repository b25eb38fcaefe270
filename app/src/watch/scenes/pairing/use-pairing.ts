import { PAIRING_LASTS_S } from '@route-crew/core/watch/pairing';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { http, type Reply } from '~/lib/react-query/api';
import { hasStatus } from '~/lib/react-query/api-error';
import { beginSession } from '~/services/session';

const ASK_EVERY_MS = 2000;

/** Gets a code, and signs the watch in once a phone has confirmed it. */
export function usePairing() {
  const opening = useMutation({
    mutationFn: openPairing,
    meta: { changesNothing: true },
  });
  const signingIn = useMutation({
    mutationFn: beginSession,
    meta: { changesNothing: true },
  });
  const { data: pairing, mutate: renew } = opening;
  const { mutate: signIn } = signingIn;
  useEffect(() => renew(), [renew]);

  const { data: verdict, error } = useQuery({
    queryKey: ['pairing', pairing?.code],
    queryFn: () => askAbout(pairing!),
    enabled: !!pairing,
    refetchInterval: ({ state }) => state.data !== 'lapsed' && ASK_EVERY_MS,
    gcTime: 0,
  });
  useEffect(() => {
    if (typeof verdict === 'object') signIn(verdict);
  }, [verdict, signIn]);

  return {
    code: signingIn.error ? undefined : pairing?.code,
    hasLapsed: verdict === 'lapsed',
    error: opening.error ?? signingIn.error ?? error,
    renew() {
      signingIn.reset();
      renew();
    },
  };
}

async function openPairing() {
  const { code, token } = (await http.POST('/watch-pairings')).data!;
  // Counted from now, since the watch's clock may differ from the server's.
  return { code, token, lapsesAt: Date.now() + PAIRING_LASTS_S * 1000 };
}

async function askAbout({
  token,
  lapsesAt,
}: {
  token: string;
  lapsesAt: number;
}) {
  // Read before asking, so that a code confirmed in its last second is still noticed.
  const isLastTry = Date.now() >= lapsesAt;
  try {
    const { data } = await http.GET('/watch-pairings/current', {
      headers: { authorization: `Bearer ${token}` },
    });
    return { token, user: toUser(data!) };
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
    return isLastTry ? 'lapsed' : 'waiting';
  }
}

/** A watch is told nothing private about its owner, and shows only the nickname. */
const toUser = ({
  user,
  pairedAt,
}: Reply<'get', '/watch-pairings/current'>) => ({
  ...user,
  email: null,
  birthYear: null,
  sex: null,
  homeArea: null,
  xp: 0,
  isStaffOfStationId: null,
  createdAt: pairedAt,
});
