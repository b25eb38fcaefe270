import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { rootReducer, store } from './index';

export const toast = createSlice({
  name: 'toast',
  initialState: { shown: null as { text: string } | null },
  reducers: {
    set(state, { payload }: PayloadAction<{ text: string } | null>) {
      state.shown = payload;
    },
  },
  selectors: { shown: state => state.shown },
}).injectInto(rootReducer);

/** Confirms for a moment that something worked. A failure belongs in a banner, which stays. */
export const showToast = (text: string) =>
  void store.dispatch(toast.actions.set({ text }));
