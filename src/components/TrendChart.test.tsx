import {fireEvent, render, screen} from '@testing-library/react-native';
import type {DaySummary} from '../domain/score';
import {TrendChart} from './TrendChart';

const DAYS: DaySummary[] = [
  {date: '2027-01-13', score: null, state: 'away'},
  {date: '2027-01-14', score: 0, state: 'missed'},
  {date: '2027-01-15', score: 92, state: 'scored'},
];

it('summarises every day for screen readers', () => {
  render(<TrendChart days={DAYS} />);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Daily scores. Wednesday, January 13: time away. Thursday, January 14: no check-in. Friday, January 15: 92',
  );
});

it('reports the date of the pressed day', () => {
  const onPressDay = jest.fn();
  render(<TrendChart days={DAYS} onPressDay={onPressDay} />);
  fireEvent.press(screen.getByRole('button', {name: /January 14/}));
  expect(onPressDay).toHaveBeenCalledWith('2027-01-14');
});
