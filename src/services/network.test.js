import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createNetwork } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

let listener;
let unsubscribe;

const emitState = (state) => addNetworkStateListener.mock.lastCall[0](state);
const resolveInitialState = () => jest.runAllTimersAsync();

beforeEach(() => {
  jest.useFakeTimers();
  getNetworkStateAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 10, { isConnected: false })),
  );
  listener = jest.fn();
  unsubscribe = createNetwork().subscribeToReconnect(listener);
});

test('reports each change from offline to online', () => {
  [false, true, true, false, true].forEach((isConnected) => emitState({ isConnected }));
  expect(listener).toHaveBeenCalledTimes(2);
});

test('reports the first connection after an offline launch', async () => {
  await resolveInitialState();
  emitState({ isConnected: true });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports nothing for an online launch', () => {
  emitState({ isConnected: true });
  expect(listener).not.toHaveBeenCalled();
});

test('ignores an initial state that arrives after an event', async () => {
  emitState({ isConnected: true });
  await resolveInitialState();
  emitState({ isConnected: true });
  expect(listener).not.toHaveBeenCalled();
});

test('removes the native listener on unsubscribe', () => {
  unsubscribe();
  expect(addNetworkStateListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
