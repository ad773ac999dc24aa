import type { AnalysedText } from '../../articles/model/paragraphs';
import { indexFrom, scriptOf, type SentencePlace, type Speed } from '../model/script';
import { speak } from './deviceVoice';
import type { Track, TrackEvents } from './track';

/** Speaks one sentence at a time. Android cannot pause, so going on starts that sentence again. */
export function createVoiceTrack(version: AnalysedText, events: TrackEvents, start: SentencePlace | null): Track {
  const script = scriptOf(version);
  let index = start ? indexFrom(script, start) : 0;
  let stopSpeech: (() => void) | undefined;

  function pause(): void {
    stopSpeech?.();
    stopSpeech = undefined;
  }

  function speakOn(rate: Speed): void {
    pause();
    const line = script[index];
    if (!line) return events.onFinished();
    stopSpeech = speak({
      lang: version.lang,
      text: line.text,
      rate,
      onStart: () => events.onSentence(line),
      onEnd(outcome) {
        stopSpeech = undefined;
        if (outcome === 'noVoice') return events.onFailed();
        if (outcome === 'interrupted') return events.onPlayingChanged(false);
        index += 1;
        speakOn(rate);
      },
    });
  }

  return {
    play(speed, from) {
      if (from) index = indexFrom(script, from);
      speakOn(speed);
    },
    pause,
    setSpeed: (speed) => stopSpeech && speakOn(speed),
    release: pause,
  };
}
