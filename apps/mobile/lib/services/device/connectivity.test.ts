import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { addConnectivityListener } from './connectivity';

function subscribeListener() {
  const listener = jest.fn();
  addConnectivityListener('https://api.example.com', listener);
  return {
    listener,
    configuration: jest.mocked(NetInfo.configure).mock.lastCall[0],
    emitState: jest.mocked(NetInfo.addEventListener).mock.lastCall[0],
  };
}

it("checks reachability against the app's server on both platforms", () => {
  expect(subscribeListener().configuration).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

it.each([
  ['application/json', true],
  ['text/html', false],
])('treats a 200 response of type %s as reachable: %s', async (contentType, expected) => {
  const response = { ok: true, headers: new Map([['content-type', contentType]]) };

  expect(await subscribeListener().configuration.reachabilityTest(response)).toBe(expected);
});

it.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as online: %s', (state, expected) => {
  const { listener, emitState } = subscribeListener();

  emitState(state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('reads the network state again when the app returns to the foreground', () => {
  subscribeListener();
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('reports online when the server answers on a network that Android calls unreachable', async () => {
  const { listener, configuration, emitState } = subscribeListener();
  emitState({ isConnected: true, isInternetReachable: false });

  await configuration.reachabilityTest({
    ok: true,
    headers: new Map([['content-type', 'application/json']]),
  });

  expect(listener).toHaveBeenLastCalledWith(true);
});
