import { createThrottle } from './throttle';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a run waits for its jitter', () => {
  const callback = jest.fn();
  createThrottle(3000).run('key', 5000, callback);

  jest.advanceTimersByTime(1499);
  expect(callback).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('calls during the jitter share one run', () => {
  const callback = jest.fn();
  const throttle = createThrottle(3000);

  throttle.run('key', 5000, callback);
  throttle.run('key', 5000, callback);
  jest.runAllTimers();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a call during the interval runs after it', () => {
  const callback = jest.fn();
  const throttle = createThrottle(3000);
  throttle.run('key', 5000, callback);
  jest.advanceTimersByTime(1500);

  throttle.run('key', 5000, callback);
  jest.runAllTimers();

  expect(callback).toHaveBeenCalledTimes(2);
});
