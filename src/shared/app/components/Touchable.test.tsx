import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

const tap = (name, timeStamp, pageX) =>
  fireEvent.press(screen.getByRole('button', { name }), { timeStamp, nativeEvent: { pageX, pageY: 400 } });

test.each([
  ['the second half of a double tap', 150, 103, 0],
  ['a later tap', 500, 103, 1],
  ['a quick tap elsewhere', 150, 200, 1],
  ['the keyboard', 150, undefined, 1],
])('a destructive button that gets %s', async (_what, atMs, x, presses) => {
  const destroy = jest.fn();
  await render(
    <>
      <Button label="Ask" onPress={() => undefined} />
      <Button kind="danger" label="Destroy" onPress={destroy} />
    </>,
  );
  await tap('Ask', 0, 100);
  await tap('Destroy', atMs, x);
  expect(destroy).toHaveBeenCalledTimes(presses);
});

test('the same button may be tapped again at once', async () => {
  const destroy = jest.fn();
  await render(<Button kind="danger" label="Destroy" onPress={destroy} />);
  await tap('Destroy', 1000, 100);
  await tap('Destroy', 1100, 100);
  expect(destroy).toHaveBeenCalledTimes(2);
});
