import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { DoubleTapGuard } from './DoubleTapGuard';

jest.useFakeTimers();

test.each([
  [250, 0],
  [400, 1],
])('a tap %i ms after mounting presses the button %i times', (delayMs, expectedPressCount) => {
  const onPress = jest.fn();
  render(
    <DoubleTapGuard>
      <Button title="Confirm" onPress={onPress} />
    </DoubleTapGuard>,
  );
  act(() => jest.advanceTimersByTime(delayMs));

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});
