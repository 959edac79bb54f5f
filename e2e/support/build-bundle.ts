import { chromium } from '@playwright/test';
import { findChromium } from './find-chromium';
import { APP_URL } from './preview';

/** Metro builds the bundle on its first request, which would use up the first flow's time. */
export default async function buildBundle() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  await page.goto(APP_URL, { timeout: 600_000 });
  await browser.close();
}
