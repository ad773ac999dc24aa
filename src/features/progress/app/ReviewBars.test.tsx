import { render, screen } from '@testing-library/react-native';
import { lastDays } from '../model/streak';
import { ReviewBars } from './ReviewBars';

// The chart leaves a timer behind.
jest.useFakeTimers();

test.each([
  [23, ['30', '15', '0']],
  [0, ['4', '2', '0']],
])('the chart draws on a phone, with whole numbers on its axis up to %d', async (reviews, labels) => {
  const days = lastDays('2027-01-30', 30).map((day) => ({ day, reviews }));
  await render(<ReviewBars days={days} width={350} height={120} axisWidth={34} />);
  expect(screen.getAllByText(/^[\d.]+$/).map(({ children }) => children.join(''))).toEqual(labels);
});
