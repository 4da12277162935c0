import { ApiError } from '@tandem/core/api/errors';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { Button } from './Button';
import { confirm } from '../feedback/confirm';
import { ToastHost } from '../feedback/ToastHost';

jest.useFakeTimers();

const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
const tap = () => user.press(screen.getByRole('button', { name: 'Save' }));

test('a double tap counts once, and so do taps while the work goes on', async () => {
  const save = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 2000)));
  render(<Button label="Save" onPress={save} />);

  await tap();
  await tap();
  await wait(1000);
  await tap();
  expect(screen.getByRole('button')).toBeBusy();
  expect(save).toHaveBeenCalledTimes(1);

  await wait(1000);
  await tap();
  expect(save).toHaveBeenCalledTimes(2);
});

test.each([
  [new ApiError('shiftFull'), 'Shift just filled'],
  [new TypeError('undefined is not a function'), 'Something went wrong. Try again'],
])('a failed press is put in words for the user: %s', async (failure, words) => {
  render(
    <>
      <Button label="Save" onPress={() => Promise.reject(failure)} />
      <ToastHost />
    </>,
  );
  await tap();
  await wait(500);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test("a phone confirms in the system's dialog, and dismissing it means no", async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const question = { title: 'Void?', message: 'For good.', action: 'Void', destructive: true };

  const agreed = confirm(question);
  const [, , buttons] = alert.mock.lastCall;
  expect(buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Void', style: 'destructive' },
  ]);
  buttons[1].onPress();
  expect(await agreed).toBe(true);

  const dismissed = confirm(question);
  alert.mock.lastCall[3].onDismiss();
  expect(await dismissed).toBe(false);
});
