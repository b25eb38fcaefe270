import { draftSchema, type Draft } from '@route-crew/core/course/draft/draft';
import { openFolder } from '~/lib/folder';
import { listeners, store } from '~/store';
import { accountDeleted } from '~/store/account-events';
import { readDraft, selectDrafts, setDraft } from '~/store/course-drafts';
import { storageHealth } from '~/store/storage-health';

const folder = openFolder('course-drafts');

/** An account has one draft of a new course, and one for each course that it is reshaping. */
export const draftKey = (userId: string, courseId: string | undefined) =>
  `${userId}.${courseId ? encodeURIComponent(courseId) : 'new'}`;

let writing = Promise.resolve();
const waiting = new Set<string>();

/** Makes the file match the open draft. Edits made during a write share the next one. */
export function storeDraft(key: string): Promise<void> {
  if (waiting.has(key)) return writing;
  waiting.add(key);
  const report = (saved: boolean) =>
    void store.dispatch(storageHealth.actions.writeEnded({ name: key, saved }));
  writing = writing
    // The edit is drawn first: a long line takes several frames to write.
    .then(() => new Promise(resume => setTimeout(resume, 0)))
    .then(() => write(key))
    .then(
      () => report(true),
      () => report(false),
    );
  return writing;
}

function write(key: string) {
  waiting.delete(key);
  const open = readDraft(key);
  if (!open?.changed) return folder.remove(key);
  const { id, onServer, details, history } = open;
  return folder.write(
    key,
    JSON.stringify({
      id,
      onServer,
      details,
      sketch: history.present,
    } satisfies Draft),
  );
}

export async function loadDraft(key: string): Promise<Draft | null> {
  await writing;
  const text = await folder.read(key);
  if (text === null) return null;
  try {
    return draftSchema.parse(JSON.parse(text));
  } catch {
    // Set aside, not dropped: a later release may be able to read it.
    await folder.write(`${key}.unreadable`, text);
    return null;
  }
}

listeners.startListening({
  actionCreator: accountDeleted,
  async effect({ payload: { userId } }) {
    const keys = [
      ...Object.keys(selectDrafts(store.getState())),
      ...(await folder.list()),
    ];
    for (const key of keys.filter(name => name.startsWith(`${userId}.`))) {
      setDraft(key, undefined);
      await storeDraft(key);
    }
  },
});
