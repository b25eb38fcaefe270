import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { rootReducer } from './index';

/** The slices whose last write to the device failed. */
export const storageHealth = createSlice({
  name: 'storageHealth',
  initialState: { unsaved: [] as string[] },
  reducers: {
    writeEnded(
      state,
      { payload }: PayloadAction<{ name: string; saved: boolean }>,
    ) {
      if (payload.saved !== state.unsaved.includes(payload.name)) return;
      state.unsaved = payload.saved
        ? state.unsaved.filter(name => name !== payload.name)
        : [...state.unsaved, payload.name];
    },
  },
  selectors: { hasUnsaved: state => state.unsaved.length > 0 },
}).injectInto(rootReducer);
