// On Android, expo-speech shuts its engine down when the activity is destroyed, as by a swipe from
// Recents, and never starts it again. A run outlives the activity, and would go on in silence.
// This moves the shutdown to the module's own end. package.json has the module built from source for it.
/* eslint-disable @typescript-eslint/no-require-imports -- Expo loads a plugin as CommonJS. */
const { readFileSync, renameSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const SPEECH_MODULE = join(
  dirname(require.resolve('expo-speech/package.json')),
  'android/src/main/java/expo/modules/speech/SpeechModule.kt',
);

const EARLY_SHUTDOWN =
  /OnActivityDestroys \{\s*textToSpeech\.shutdown\(\)\s*\}/;
const LATE_SHUTDOWN = 'OnDestroy { _textToSpeech?.shutdown() }';

function delayShutdown(source) {
  const changed = source.replace(EARLY_SHUTDOWN, LATE_SHUTDOWN);
  if (!changed.includes(LATE_SHUTDOWN))
    throw new Error(
      'expo-speech has changed. Check whether plugins/with-lasting-speech.js is still needed.',
    );
  return changed;
}

const withLastingSpeech = config =>
  withDangerousMod(config, [
    'android',
    modConfig => {
      // Replaced, not edited: a package manager may share the file between projects.
      writeFileSync(
        `${SPEECH_MODULE}.next`,
        delayShutdown(readFileSync(SPEECH_MODULE, 'utf8')),
      );
      renameSync(`${SPEECH_MODULE}.next`, SPEECH_MODULE);
      return modConfig;
    },
  ]);

module.exports = Object.assign(withLastingSpeech, {
  delayShutdown,
  SPEECH_MODULE,
});
