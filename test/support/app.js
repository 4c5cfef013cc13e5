// Runs the real App on fake timers. Each function resolves once the app is idle, so a test can
// query the screen synchronously.
import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions } from 'react-native';
import { App } from 'App';
import { createTestServices } from '../doubles/createTestServices';
import { FakeTimePicker } from '../doubles/FakeTimePicker';
import { createTestMember } from './members';
import { advanceClock, installFakeTimers } from './time';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
// A render can start a query whose result causes another render. Each step takes one frame.
const IDLE_FRAME_COUNT = 6;
const FRAME_DURATION_MS = 8;

const appStateListeners = new Set();
const backListeners = new Set();
let currentServices;

function captureListeners(emitter, listeners) {
  listeners.clear();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

beforeEach(() => {
  installFakeTimers();
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backListeners);
});

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Runs one frame and the requests that follow from it. */
function runFrame() {
  const { pendingResponses } = currentServices.network;
  return act(async () => {
    jest.advanceTimersByTime(FRAME_DURATION_MS);
    await flushPromises();
    while (pendingResponses.size > 0) {
      await Promise.allSettled(pendingResponses);
      await flushPromises();
    }
  });
}

/** Resolves after IDLE_FRAME_COUNT consecutive frames without a request to the server. */
export async function waitUntilIdle() {
  let idleFrameCount = 0;
  while (idleFrameCount < IDLE_FRAME_COUNT) {
    const previousRequestCount = currentServices.network.requests.length;
    await runFrame();
    const isIdle = currentServices.network.requests.length === previousRequestCount;
    idleFrameCount = isIdle ? idleFrameCount + 1 : 0;
  }
}

/** Calls `emitEvent`, which the app reacts to, and waits until the app is idle. */
export async function dispatchEvent(emitEvent) {
  act(() => {
    emitEvent();
  });
  await waitUntilIdle();
}

export async function launchApp(services = createTestServices()) {
  currentServices = services;
  // Module state, which a real launch resets.
  focusManager.setFocused(undefined);
  render(<App services={{ ...services, TimePicker: FakeTimePicker }} />);
  await waitUntilIdle();
  return services;
}

/**
 * Creates a member from `memberOptions`, and launches the app on their signed-in phone.
 * `configureServices(services)` runs before the launch.
 */
export async function launchAsMember({ configureServices, ...memberOptions } = {}) {
  const member = await createTestMember(memberOptions);
  const services = createTestServices({ credentials: member.credentials });
  configureServices?.(services);
  await launchApp(services);
  return { member, services };
}

/** Kills the app, which can save nothing more, and launches it `afterMs` later. */
export async function restartApp({ afterMs = 0 } = {}) {
  currentServices.databases.dropConnections();
  screen.unmount();
  await flushPromises();
  advanceClock(afterMs);
  await launchApp(currentServices);
}

export function advanceSeconds(durationSec) {
  return dispatchEvent(() => jest.advanceTimersByTime(durationSec * 1000));
}

function setAppState(appState) {
  return dispatchEvent(() => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Moves the app to the background, and back to the foreground `afterMs` later. */
export async function reopenApp({ afterMs = 0 } = {}) {
  await setAppState('background');
  advanceClock(afterMs);
  await setAppState('active');
}

export function setOnline(isOnline) {
  return dispatchEvent(() => currentServices.network.setOnline(isOnline));
}

/** Calls the listeners as Android does: newest first, until one returns true. */
export function pressHardwareBack() {
  return dispatchEvent(() => [...backListeners].reverse().some((listener) => listener()));
}
