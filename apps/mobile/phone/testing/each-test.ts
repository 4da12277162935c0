import { configure } from '@testing-library/react-native';
import { closeApp } from './app';
import { takeFaults, watchConsole } from './checks/faults';
import { resetPhone } from './native/state';
import { outside, server, weather } from './outside';
import { keepTicking, setClock } from './time';

configure({ asyncUtilTimeout: 30_000 });
watchConsole();
// React takes a stack trace for every element, and Jest's hundred frames make that slow.
Error.stackTraceLimit = 15;

const usualWeather = weather.answer;
let stopTicking;

beforeEach(() => {
  outside.setTimezone('Europe/Ljubljana');
  jest.useFakeTimers();
  server.clock.reset();
  setClock(server.clock.now());
  stopTicking = keepTicking();
});

afterEach(async () => {
  stopTicking();
  await closeApp();
  resetPhone();
  server.faults.clear();
  weather.answer = usualWeather;
  expect(takeFaults()).toEqual([]);
});
