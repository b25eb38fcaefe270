import { endSentence, phone, resetPhone } from '~/testing/fake-phone';
import { hush, say, watchVoice } from './voice';

const settle = () => jest.advanceTimersByTimeAsync(0);
const DIP = ['full', 'lowered', 'full'];

async function finish(callback) {
  await settle();
  endSentence(callback);
  await settle();
}

beforeEach(() => {
  jest.useFakeTimers();
  resetPhone();
});

it.each([
  ['onDone', 'spoken'],
  ['onError', 'failed'],
  ['onStopped', 'dropped'],
])('restores the music after %s', async (callback, outcome) => {
  const said = say('Turn left.', 'en');
  await finish(callback);
  expect([await said, phone.music]).toEqual([outcome, DIP]);
});

it('lowers the music once for sentences that overlap, and puts an urgent one first', async () => {
  void say('One.', 'en');
  await settle();
  void say('Two.', 'en');
  void say('Old.', 'en', { isStale: () => true });
  void say('Turn.', 'en', { urgent: true });
  for (let i = 0; i < 3; i++) await finish();
  expect([phone.heard.map(({ text }) => text), phone.music]).toEqual([
    ['One.', 'Turn.', 'Two.'],
    DIP,
  ]);
});

it('restores the music when hushed', async () => {
  const said = [say('One.', 'en'), say('Two.', 'en')];
  await settle();
  hush();
  await settle();
  expect([await Promise.all(said), phone.music, phone.speech.queue]).toEqual([
    ['dropped', 'dropped'],
    DIP,
    [],
  ]);
});

it('restores the music when speaking throws', async () => {
  require('expo-speech').speak.mockImplementationOnce(() => {
    throw new Error('No speech engine');
  });
  const said = say('Turn left.', 'en');
  await settle();
  expect([await said, phone.music]).toEqual(['failed', DIP]);
});

it('keeps trying, from fixes alone, when the system refuses to let go', async () => {
  phone.audio.refusesToDeactivate = 2;
  void say('Turn left.', 'en');
  await finish();
  for (let fix = 0; fix < 2; fix++) {
    expect(phone.music.at(-1)).toBe('lowered');
    watchVoice();
    await settle();
  }
  expect([phone.music, jest.getTimerCount()]).toEqual([DIP, 0]);
});

it('gives up on a sentence that a phone call swallowed, and speaks again after it', async () => {
  phone.audio.inCall = true;
  const swallowed = say('Turn left.', 'en');
  await jest.advanceTimersByTimeAsync(10_000);
  phone.audio.inCall = false;
  void say('Turn right.', 'en');
  await finish();
  expect([await swallowed, phone.heard, phone.music]).toMatchObject([
    'failed',
    [{ text: 'Turn right.', music: 'lowered' }],
    DIP,
  ]);
});
