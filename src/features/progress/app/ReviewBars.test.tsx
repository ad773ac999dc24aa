import { render, screen } from '@testing-library/react-native';
import { lastDays } from '../model/streak';
import { ReviewBars } from './ReviewBars';

// The chart leaves a timer behind.
jest.useFakeTimers();

test('the chart draws on a phone, with whole numbers on its axis', async () => {
  const days = lastDays('2027-01-30', 30).map((day, index) => ({ day, reviews: index % 24 }));
  await render(<ReviewBars days={days} width={350} height={120} axisWidth={34} />);
  expect(screen.getAllByText(/^[\d.]+$/).map(({ children }) => children.join(''))).toEqual(['30', '15', '0']);
});
