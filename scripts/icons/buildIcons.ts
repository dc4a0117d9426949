import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import playwrightConfig from '../../playwright.config';
import { createAndroidAssets } from './androidAssets';
import { createIosAssets } from './iosAssets';
import type { PngImage } from './nativeAssets';
import { renderSvg } from './renderDrawing';

/** Chromium omits the alpha channel from an opaque image, as the App Store requires of the icon. */
async function renderPng(page: Page, { drawing, pixelSize }: PngImage): Promise<Buffer> {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(`<body style="margin: 0; display: grid">${renderSvg(drawing)}</body>`);
  return page.screenshot({ omitBackground: true });
}

/** Writes the icons, launch images and colours of both native projects. The output is committed. */
async function buildIcons(): Promise<void> {
  const assets = Object.entries({ ...createAndroidAssets(), ...createIosAssets() });
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await browser.newPage();
    for (const [filePath, asset] of assets) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, typeof asset === 'string' ? asset : await renderPng(page, asset));
    }
  } finally {
    await browser.close();
  }
  console.log(`Icons and colours: ${assets.length} files`);
}

buildIcons();
