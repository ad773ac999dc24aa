import { render, screen } from '@testing-library/react-native';
import { Toggle } from './Toggle';

test('the switch has its label by the name that phones know', async () => {
  await render(<Toggle label="Furigana" value onChange={() => undefined} />);
  expect(screen.getByLabelText('Furigana')).toHaveProp('accessibilityLabel', 'Furigana');
});
