import { render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, Text, TextInput } from 'react-native';
import { Page } from './Page';

const endingAt = (bottom) => ({ getBoundingClientRect: () => ({ bottom }) });

test('on iOS a field that the keyboard has covered is scrolled into view', async () => {
  TextInput.State = { currentlyFocusedInput: () => endingAt(600) };
  ScrollView.prototype.getNativeScrollRef = () => endingAt(400);
  await render(
    <Page>
      <Text>A form</Text>
    </Page>,
  );
  const [{ props }] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  props.onScroll?.({ nativeEvent: { contentOffset: { y: 50 } } });
  props.onLayout?.();
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 266 }]] : []);
});
