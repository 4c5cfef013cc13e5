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
  unsubscribe = createNetwork().subscribe(listener);
});

test('reports the initial state', async () => {
  await resolveInitialState();
  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports only changes', () => {
  [true, true, false, true].forEach((isConnected) => emitState({ isConnected }));
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('ignores an initial state that arrives after an event', async () => {
  emitState({ isConnected: true });
  await resolveInitialState();
  expect(listener.mock.calls).toEqual([[true]]);
});

test('reports nothing after unsubscribe', async () => {
  unsubscribe();
  await resolveInitialState();
  expect(listener).not.toHaveBeenCalled();
});
