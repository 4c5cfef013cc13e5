// The browser reports each failed request on the console, also those that a test causes on purpose.
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;
// The app ignores a second tap on the same spot within 300 ms.
const TAP_INTERVAL_MS = 310;
export const WORKOUT_FAST_FORWARD_SEC = 25 * 60;
const ACTION_TIMEOUT_MS = 20_000;
/** The date on a phone's fake clock. It is read once, so that a run may cross midnight. */
export const CURRENT_DATE = new Date().toISOString().slice(0, 10);

/** One browser context that runs the preview, as a stand-in for one phone. */
export class Phone {
  consoleErrors = [];
  #lastTapMs = -Infinity;

  /** `storage` presets localStorage entries. `advanceTime` needs `hasFakeClock`. `tapCount` 2 doubles each tap. */
  static async open(
    browser,
    { previewUrl, apiUrl, member, storage, hasFakeClock = true, tapCount = 1, ...contextOptions },
  ) {
    const entries = {
      ...storage,
      ...(member && { credentials: JSON.stringify(member.credentials) }),
    };
    const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'UTC',
      storageState: {
        cookies: [],
        origins: [{ origin: new URL(previewUrl).origin, localStorage }],
      },
      ...contextOptions,
    });
    const phone = new Phone(await context.newPage(), { previewUrl, apiUrl }, tapCount);
    if (hasFakeClock) await phone.page.clock.install({ time: `${CURRENT_DATE}T08:00:00Z` });
    return phone;
  }

  constructor(page, urls, tapCount) {
    this.tapCount = tapCount;
    this.page = page;
    this.urls = urls;
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() !== 'error' || FAILED_REQUEST_PATTERN.test(message.text())) return;
      this.consoleErrors.push(message.text());
    });
  }

  /** A second call restarts the app with its stored data. */
  async launchApp() {
    await this.page.goto('about:blank');
    await this.page.goto(this.urls.previewUrl);
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Excludes the screens that the navigator keeps under the current one. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  async tap(name, role) {
    await this.page.waitForTimeout(
      Math.max(0, this.#lastTapMs + TAP_INTERVAL_MS - performance.now()),
    );
    await this.getControl(name, role).click({ clickCount: this.tapCount });
    this.#lastTapMs = performance.now();
  }

  openTab(name) {
    return this.tap(name, 'tab');
  }

  fillField(label, text) {
    return this.getControl(label, 'textbox').fill(text);
  }

  advanceTime(durationSec) {
    return this.page.clock.fastForward(durationSec * 1000);
  }

  returnToForeground() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Unlike setOffline, leaves the preview's own files reachable, so that the app can restart. */
  setApiReachable(isReachable) {
    const pattern = `${this.urls.apiUrl}/**`;
    return isReachable
      ? this.page.unroute(pattern)
      : this.page.route(pattern, (route) => route.abort());
  }

  /** Starts the workout whose Preview is open. */
  async startWorkout() {
    await this.tap('Start');
    await this.getControl('Ready', 'heading').waitFor();
  }

  async startChallenge() {
    await this.tap(/^Daily challenge/);
    await this.startWorkout();
  }

  async finishWorkout() {
    await this.advanceTime(WORKOUT_FAST_FORWARD_SEC);
    await this.getControl('Workout complete', 'heading').waitFor();
  }
}
