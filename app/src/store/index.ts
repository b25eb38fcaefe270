import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';

/** Each slice adds itself when its file loads, so that the watch bundles only the ones it uses. */
export const rootReducer = combineSlices();

/** For work that follows an action, such as clearing files on sign-out. */
export const listeners = createListenerMiddleware();

export const store = configureStore({
  reducer: rootReducer,
  // The development checks walk every point of every course on each action.
  middleware: defaults =>
    defaults({ immutableCheck: false, serializableCheck: false }).prepend(
      listeners.middleware,
    ),
});
