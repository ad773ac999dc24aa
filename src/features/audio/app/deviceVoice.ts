import * as Speech from 'expo-speech';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Lang } from '../../../shared/model/languages';
import { voicesFor } from '../model/voices';

let usable: Speech.Voice[] = [];
let watching = false;
const listeners = new Set<() => void>();

function setUsable(voices: Speech.Voice[]): void {
  usable = voices;
  listeners.forEach((listener) => listener());
}

/** Nothing waits for this, as a browser without voices never answers. */
export const listVoices = (): Promise<void> => Speech.getAvailableVoicesAsync().then(setUsable, () => setUsable([]));

function subscribe(listener: () => void): () => void {
  if (!watching) {
    watching = true;
    void listVoices();
    // The learner may have gone to install one.
    AppState.addEventListener('change', (state) => state === 'active' && void listVoices());
  }
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useHasVoice = (lang: Lang): boolean =>
  useSyncExternalStore(subscribe, () => voicesFor(usable, lang).length > 0);

export interface Utterance {
  lang: Lang;
  text: string;
  rate: number;
  onStart?: () => void;
  /** Not called after the returned function has stopped it. */
  onEnd?: (outcome: 'done' | 'interrupted' | 'noVoice') => void;
}

/** Speaks with the best voice that works, and returns the way to stop. */
export function speak({ lang, text, rate, onStart, onEnd }: Utterance): () => void {
  let over = false;
  const end: NonNullable<Utterance['onEnd']> = (outcome) => {
    if (over) return;
    over = true;
    onEnd?.(outcome);
  };

  function tryBestVoice(): void {
    const [voice] = voicesFor(usable, lang);
    if (!voice) return end('noVoice');
    Speech.speak(text, {
      // Given only a language, Android falls back to the phone's own without a word.
      voice: voice.identifier,
      language: voice.language,
      rate,
      // With a session of its own, speech is not muted by the iPhone's silent switch.
      useApplicationAudioSession: false,
      onStart: () => void (over || onStart?.()),
      onDone: () => end('done'),
      onStopped: () => end('interrupted'),
      onError() {
        // Browsers report being stopped as an error.
        if (over) return;
        // Android lists voices that are not installed.
        setUsable(usable.filter(({ identifier }) => identifier !== voice.identifier));
        tryBestVoice();
      },
    });
  }

  tryBestVoice();
  return () => {
    if (over) return;
    over = true;
    void Speech.stop();
  };
}
