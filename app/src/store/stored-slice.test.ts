import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { signedOut } from './account-events';
import { store } from './index';
import { storageHealth } from './storage-health';
import { createStoredSlice, restoreStore } from './stored-slice';

async function counter(name, clearedOn = 'never') {
  const slice = createStoredSlice({
    name,
    clearedOn,
    schema: z.object({ count: z.number() }),
    initialState: { count: 0 },
    reducers: { added: state => ({ count: state.count + 1 }) },
  });
  await restoreStore();
  return slice;
}
const settled = () => new Promise(resolve => setTimeout(resolve));
const hasUnsaved = () => storageHealth.selectors.hasUnsaved(store.getState());

it('carries on from what the device stored', async () => {
  await AsyncStorage.setItem('kept', '{"count":4}');
  store.dispatch((await counter('kept')).actions.added());
  expect(await AsyncStorage.getItem('kept')).toBe('{"count":5}');
});

it('sets aside what it cannot read', async () => {
  await AsyncStorage.setItem('torn', '{"cou');
  store.dispatch((await counter('torn')).actions.added());
  expect(await AsyncStorage.getItem('torn.unreadable')).toBe('{"cou');
});

it('clears on sign-out only what belongs to the account', async () => {
  const slices = [await counter('mine', 'sign-out'), await counter('shared')];
  slices.forEach(({ actions }) => store.dispatch(actions.added()));
  store.dispatch(signedOut());
  expect([
    await AsyncStorage.getItem('mine'),
    await AsyncStorage.getItem('shared'),
  ]).toEqual(['{"count":0}', '{"count":1}']);
});

it('reports a failed write until one succeeds', async () => {
  const { actions } = await counter('full');
  AsyncStorage.setItem.mockRejectedValueOnce(
    new Error('database or disk is full'),
  );
  store.dispatch(actions.added());
  await settled();
  expect(hasUnsaved()).toBe(true);
  store.dispatch(actions.added());
  await settled();
  expect(hasUnsaved()).toBe(false);
});
