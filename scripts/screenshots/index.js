// Saves each screen and state as build/screenshots/<size>-<scheme>/<name>.png.
// Usage: npm run screenshots -- [--size 390x844] [--scheme dark] [--flow player] [--font-scale 2]
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { seedSampleAccounts } from '../../dev/server/sample/seedSampleAccounts.js';
import { getChromiumLaunchOptions } from '../../test/e2e/support/chromium.js';
import { Phone } from '../../test/e2e/support/Phone.js';
import { startPreviewServers } from '../../test/e2e/support/servers.js';
import { listControlDefects } from './controlAudit.js';
import { FLOWS } from './flows.js';

const SAFE_AREAS_BY_SIZE = {
  '320x568': { top: 20, bottom: 0 },
  '390x844': { top: 47, bottom: 34 },
  '430x932': { top: 59, bottom: 34 },
};
const TRANSITION_DURATION_MS = 700;

const { values: options } = parseArgs({
  options: {
    size: { type: 'string', multiple: true, default: Object.keys(SAFE_AREAS_BY_SIZE) },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    'font-scale': { type: 'string', default: '1' },
    flow: { type: 'string', multiple: true, default: Object.keys(FLOWS) },
  },
});

/** Returns the console errors and control defects that the flow met. */
async function captureFlow(browser, { size, colorScheme, flowName }) {
  const { stopServers, ...urls } = await startPreviewServers();
  const [width, height] = size.split('x').map(Number);
  const defects = [];
  let phone;

  async function openPhone(phoneOptions) {
    phone = await Phone.open(browser, {
      ...urls,
      previewUrl: `${urls.previewUrl}&fontScale=${options['font-scale']}`,
      viewport: { width, height },
      deviceScaleFactor: 2,
      colorScheme,
      ...phoneOptions,
    });
    const devToolsSession = await phone.page.context().newCDPSession(phone.page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREAS_BY_SIZE[size],
    });
    await phone.launchApp();
    return phone;
  }

  async function saveScreenshot(name) {
    await phone.page.waitForTimeout(TRANSITION_DURATION_MS);
    await phone.page.screenshot({
      path: `build/screenshots/${size}-${colorScheme}/${name}.png`,
      style: '[aria-label="Dev panel"] { visibility: hidden }',
    });
    defects.push(
      ...(await phone.page.evaluate(listControlDefects)).map((defect) => `${name}: ${defect}`),
    );
  }

  try {
    await FLOWS[flowName]({
      ...urls,
      ...(await seedSampleAccounts(urls.apiUrl)),
      openPhone,
      saveScreenshot,
    });
  } catch (error) {
    defects.push(error.message);
  }
  await phone.page.context().close();
  await stopServers();
  return [...defects, ...phone.consoleErrors].map(
    (defect) => `${size} ${colorScheme} ${flowName}: ${defect}`,
  );
}

const browser = await chromium.launch(getChromiumLaunchOptions());
const defects = [];
for (const size of options.size) {
  for (const flowName of options.flow) {
    const results = await Promise.all(
      options.scheme.map((colorScheme) => captureFlow(browser, { size, colorScheme, flowName })),
    );
    defects.push(...results.flat());
  }
}
await browser.close();
defects.forEach((defect) => console.error(defect));
console.log(`Screenshots are in build/screenshots; ${defects.length} defects`);
process.exitCode = defects.length > 0 ? 1 : 0;
