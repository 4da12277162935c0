import { createLocalPush } from './push';

const message = (id: string) => ({
  id,
  shiftId: 'shift',
  title: 'Shift cancelled',
  body: 'At Kobala',
  sentAt: '2027-07-15T06:00:00.000Z',
});

test('a message fired too early waits for registration and a handler', async () => {
  const push = createLocalPush();
  const handler = jest.fn();
  push.fire(message('early'));
  push.onMessage(handler);
  expect(handler).not.toHaveBeenCalled();

  await push.register();
  expect(handler.mock.calls).toEqual([[message('early')]]);
});

test('each message arrives once, and not at a handler that has stopped', async () => {
  const push = createLocalPush();
  const [stopped, listening] = [jest.fn(), jest.fn()];
  await push.register();
  push.onMessage(stopped)();
  push.onMessage(listening);

  for (const id of ['first', 'second', 'first']) push.fire(message(id));
  expect(listening.mock.calls).toEqual([[message('first')], [message('second')]]);
  expect(stopped).not.toHaveBeenCalled();
});
