import type { User } from '@route-crew/core/account/user';
import { useSelector } from 'react-redux';
import { session } from '~/store/session';

/** The signed-in user, or null. */
export const useUser = (): User | null => useSelector(session.select).user;
