import { render, screen } from '@testing-library/react-native';
import { AppText } from './AppText';

test('a live text is one by the name that Android knows', async () => {
  await render(<AppText aria-live="polite">Sent again</AppText>);
  expect(screen.getByText('Sent again')).toHaveProp('accessibilityLiveRegion', 'polite');
});
