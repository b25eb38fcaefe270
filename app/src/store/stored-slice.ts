import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createSlice,
  type SliceCaseReducers,
  type ValidateSliceCaseReducers,
} from '@reduxjs/toolkit';
import type { z } from 'zod';
import { storageName } from '~/lib/storage-name';
import { accountDeleted, signedOut } from './account-events';
import { rootReducer, store } from './index';
import { storageHealth } from './storage-health';

interface Options<State, Reducers extends SliceCaseReducers<State>> {
  name: string;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
  reducers: ValidateSliceCaseReducers<State, Reducers>;
  /** When the slice goes back to its initial state. */
  clearedOn: 'sign-out' | 'account-deletion' | 'never';
}

const restorers: (() => Promise<void>)[] = [];
let restored: Promise<unknown> = Promise.resolve();

/** Resolves once every slice loaded so far holds what the device stored. Nothing is written before that. */
export function restoreStore(): Promise<unknown> {
  restored = Promise.all([
    restored,
    ...restorers.splice(0).map(restore => restore()),
  ]);
  return restored;
}

/** A slice that is kept in AsyncStorage. */
export function createStoredSlice<
  State extends object,
  Reducers extends SliceCaseReducers<State>,
>({
  name,
  schema,
  initialState,
  reducers,
  clearedOn,
}: Options<State, Reducers>) {
  const key = storageName(name);
  const restoreType = `${name}/restored`;
  const slice = createSlice({
    name,
    initialState,
    reducers,
    extraReducers: builder => {
      builder.addCase<string, { type: string; payload: State }>(
        restoreType,
        (_, { payload }) => payload,
      );
      if (clearedOn === 'sign-out')
        builder.addCase(signedOut, () => initialState);
      if (clearedOn === 'account-deletion')
        builder.addCase(accountDeleted, () => initialState);
    },
  });
  rootReducer.inject(slice);

  const select = (root: object): State =>
    (root as Record<string, State | undefined>)[name] ?? initialState;
  const read = () => select(store.getState());
  const report = (saved: boolean) =>
    store.dispatch(storageHealth.actions.writeEnded({ name, saved }));

  restorers.push(async () => {
    try {
      const state = await load(key, schema);
      if (state) store.dispatch({ type: restoreType, payload: state });
    } catch {
      // Writing now would replace what could not be read.
      report(false);
      return;
    }
    let written = read();
    store.subscribe(() => {
      if (read() === written) return;
      written = read();
      AsyncStorage.setItem(key, JSON.stringify(written)).then(
        () => report(true),
        () => report(false),
      );
    });
  });

  return { actions: slice.actions, select, read };
}

async function load<State>(
  key: string,
  schema: z.ZodType<State>,
): Promise<State | null> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    // Set aside, not dropped: a later release may be able to read it.
    await AsyncStorage.setItem(`${key}.unreadable`, text);
    return null;
  }
}
