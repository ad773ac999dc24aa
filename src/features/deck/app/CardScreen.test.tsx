import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/phone/renderScreen';
import { wordToSave } from '../../../../test/sync/words';
import { CardScreen } from './CardScreen';
import { loadCard } from './cardTable';
import { deleteCard, editCard, saveCard } from './cardWrites';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [] }));

async function typeNote(note) {
  const params = { cardId: '' };
  const prepare = async (db) => (params.cardId = (await saveCard(db, wordToSave('puente'))).id);
  const { db, navigation } = await renderScreen(<CardScreen />, { route: 'Card', params, prepare });
  await act(() => navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Card', params }] }));
  await fireEvent.changeText(await screen.findByLabelText('Note'), note);
  return { db, id: params.cardId, navigation };
}

const save = () => fireEvent.press(screen.getByRole('button', { name: /Save/ }));

test('a failed save is shown, and the text stays', async () => {
  const { db } = await typeNote('mine');
  jest.spyOn(db, 'write').mockRejectedValueOnce(new Error('The disk is full.'));
  await save();
  await screen.findByText(/could not be saved/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('mine');
});

test('an edit and a deletion from another device take no typed text with them', async () => {
  const { db, id, navigation } = await typeNote('mine');
  await act(() => editCard(db, id, { definition: 'theirs' }).then(() => deleteCard(db, id)));
  await screen.findByDisplayValue('theirs');
  await save();
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  expect(await loadCard(db, id)).toMatchObject({ definition: 'theirs', note: 'mine', deleted: false });
});

test('a card that is not in the deck says so', async () => {
  await renderScreen(<CardScreen />, { route: 'Card', params: { cardId: 'unknown' } });
  expect(await screen.findByText(/not in your deck/)).toBeOnTheScreen();
});

test('a Japanese particle is called one, as on the word sheet', async () => {
  const params = { cardId: '' };
  const prepare = async (db) => (params.cardId = (await saveCard(db, wordToSave('で', { lang: 'ja', pos: 'ADP' }))).id);
  await renderScreen(<CardScreen />, { route: 'Card', params, prepare });
  expect(await screen.findByText('particle')).toBeOnTheScreen();
});
