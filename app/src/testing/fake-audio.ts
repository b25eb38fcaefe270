// expo-audio and expo-speech, and what they do to another app's music.
import { Platform } from 'react-native';
import { endSentence, phone, setMusic } from './fake-phone';

const takeOverAudio = () =>
  setMusic(
    phone.audio.mode?.interruptionMode === 'duckOthers' ? 'lowered' : 'paused',
  );

export const audio = {
  setAudioModeAsync: async mode => void (phone.audio.mode = mode),
  async setIsAudioActiveAsync(active) {
    if (active && phone.audio.inCall)
      throw new Error('Session activation failed');
    if (!active && phone.audio.refusesToDeactivate-- > 0)
      throw new Error('Session deactivation failed');
    phone.audio.active = active;
    if (!active) setMusic('full');
    else if (Platform.OS === 'ios') takeOverAudio();
  },
  createAudioPlayer: (_source, { keepAudioSessionActive }) => ({
    seekTo: async () => {},
    // On Android only playback takes the focus, and a finished clip gives it up unless told to keep it.
    play: () => phone.audio.active && keepAudioSessionActive && takeOverAudio(),
  }),
};

export const speech = {
  speak: jest.fn((text, options) => {
    if (phone.speech.mute) return;
    // The iOS synthesizer activates the session by itself, and never deactivates it.
    if (Platform.OS === 'ios' && !phone.audio.inCall) takeOverAudio();
    phone.speech.queue.push({ text, options, at: Date.now() });
  }),
  async stop() {
    while (phone.speech.queue.length > 0) endSentence('onStopped');
  },
};
