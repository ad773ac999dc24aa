import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/phone/renderScreen';
import { listVoices } from './deviceVoice';
import { SpeakButton } from './SpeakButton';

const speech = jest.requireMock('expo-speech');
const buttons = () => screen.queryAllByRole('button', { name: 'Hear the word' });

async function renderWith(voices, ui) {
  speech.utterances.length = 0;
  speech.stop.mockClear();
  speech.voices = voices.map(({ id, ...voice }) => ({ identifier: id, ...voice }));
  await listVoices();
  return renderScreen(ui);
}

describe('tts-not-installed', () => {
  const a = { id: 'a', language: 'pt-BR', failsWhenSpoken: true };
  const b = { id: 'b', language: 'pt-BR' };
  const c = { id: 'c', language: 'en-US' };

  test('a voice that fails gives way to the next', async () => {
    await renderWith([a, b, c], <SpeakButton lang="pt" text="chuva" />);
    await fireEvent.press(buttons()[0]);
    expect(speech.utterances).toMatchObject([{ text: 'chuva', voice: 'b', rate: 1 }]);
  });

  test('without another, the button goes', async () => {
    await renderWith([a, c], <SpeakButton lang="pt" text="chuva" />);
    await fireEvent.press(buttons()[0]);
    expect(speech.utterances).toEqual([]);
    expect(buttons()).toEqual([]);
  });
});

test('tts-reading: words that are spelled alike are spoken by their readings, one at a time', async () => {
  const readings = ['からい', 'つらい'];
  await renderWith(
    [{ id: 'j', language: 'ja-JP' }],
    readings.map((reading) => <SpeakButton key={reading} lang="ja" text="辛い" reading={reading} />),
  );
  for (const button of buttons()) await fireEvent.press(button);
  expect(speech.utterances.map(({ text }) => text)).toEqual(readings);
  expect(speech.stop).toHaveBeenCalledTimes(1);
});

test('there is no button without a voice for the language', async () => {
  await renderWith([{ id: 'c', language: 'en-US' }], <SpeakButton lang="hi" text="पानी" />);
  expect(buttons()).toEqual([]);
});

test('speech stops when another screen covers the button', async () => {
  const { navigation } = await renderWith([{ id: 's', language: 'es-ES' }], <SpeakButton lang="es" text="agua" />);
  await fireEvent.press(buttons()[0]);
  await act(() => navigation.navigate('Settings'));
  expect(speech.stop).toHaveBeenCalledTimes(1);
});
