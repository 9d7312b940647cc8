import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from './useAndroidBack';

/** The returned function presses the back button, which Android offers to the newest listener first. */
function mockBackButton() {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => [...listeners].reverse().some((listener) => listener());
}

afterEach(() => jest.restoreAllMocks());

it('leaves a press unhandled while disabled', async () => {
  const pressBack = mockBackButton();
  await renderHook(() => useAndroidBack(false, jest.fn()));

  expect(pressBack()).toBe(false);
});

it('gives a press to an open sheet after the screen’s callback has changed', async () => {
  const pressBack = mockBackButton();
  const closeSheet = jest.fn();
  const screenHook = await renderHook((onBack) => useAndroidBack(true, onBack), { initialProps: jest.fn() });
  await renderHook(() => useAndroidBack(true, closeSheet));
  await screenHook.rerender(jest.fn());

  pressBack();

  expect(closeSheet).toHaveBeenCalledTimes(1);
});
