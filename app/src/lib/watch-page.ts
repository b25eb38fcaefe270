/** Where the web build shows the watch's screens in place of the phone's. */
export const WATCH_PATH = '/app/watch';

/** Only a browser can ask. */
export const isWatchPage = (): boolean =>
  window.location.pathname.replace(/\/$/, '') === WATCH_PATH;
