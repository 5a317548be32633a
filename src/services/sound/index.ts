import { AudioContext } from 'react-native-audio-api';
import { sharedSwitch } from '../../utils/sharedSwitch';
import { isInForeground, onAppLeave, onAppReturn } from '../appState';
import { configureSession, setAudioFocus, watchInterruptions } from './device';
import { SoundEngine } from './engine';

export { outputRate } from './device';
export { LONGEST_TONE_SEC } from './engine';

const SAMPLE_RATE = 48_000;

const interruptionListeners = new Set<() => void>();
let engine: SoundEngine | undefined;

/** The app's one engine. The device opens when a screen first asks for it. */
export const soundEngine = () => (engine ??= openEngine());

export const stopSound = () => engine?.stop();

/** Holds audio focus until the returned function is called. */
export const holdAudioFocus = sharedSwitch(setAudioFocus);

/** Reports whatever silenced the app: a call, or the owner leaving it. */
export function onInterruption(listener: () => void) {
  interruptionListeners.add(listener);
  return () => {
    interruptionListeners.delete(listener);
  };
}

function interrupted() {
  stopSound();
  interruptionListeners.forEach(listener => listener());
}

function openEngine() {
  configureSession();
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const opened = new SoundEngine(context);
  watchInterruptions(context, interrupted);

  let releaseFocus: (() => void) | undefined;
  opened.subscribe(() => {
    releaseFocus?.();
    releaseFocus = opened.isSounding() ? holdAudioFocus() : undefined;
  });

  // An open stream costs battery even when silent. The owner may be back by
  // the time that it has closed.
  const rest = () =>
    isInForeground() ||
    context.suspend().then(() => isInForeground() && opened.wake());
  onAppLeave(() => {
    interrupted();
    opened.whenQuiet(rest);
  });
  onAppReturn(() => opened.wake());
  return opened;
}
