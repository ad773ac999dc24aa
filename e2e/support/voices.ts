/**
 * Headless Chromium has no voices, so this stands in for `speechSynthesis` on every page loaded from now on.
 * An utterance lasts until `finishSpeaking`.
 */
export const installVoices = (page, languages) =>
  page.addInitScript({
    content: `
      window.utterances = [];
      window.SpeechSynthesisUtterance = class {};
      Object.defineProperty(window, 'speechSynthesis', { value: {
        current: null,
        getVoices: () => ${JSON.stringify(languages)}.map((lang) => ({ lang, name: lang, voiceURI: lang, localService: true })),
        speak(utterance) {
          utterances.push({ text: utterance.text, lang: utterance.voice.lang, rate: utterance.rate });
          this.current = utterance;
          setTimeout(() => utterance.onstart({}));
        },
        end(event) {
          const utterance = this.current;
          this.current = null;
          setTimeout(() => utterance?.[event]({}));
        },
        cancel() { this.end('onerror'); },
      } });`,
  });

/** `{text, lang, rate}` of everything spoken since the page was loaded. */
export const spoken = (page) => page.evaluate('utterances');

export const isSpeaking = (page) => page.evaluate('speechSynthesis.current !== null');

export const finishSpeaking = (page) => page.evaluate('speechSynthesis.end("onend")');
