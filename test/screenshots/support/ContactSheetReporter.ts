import {chromium, type Page} from '@playwright/test';
import type {Reporter, TestCase, TestResult} from '@playwright/test/reporter';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {getLaunchOptions} from '../../e2e/support/chromium';
import {OUTPUT_DIRECTORY} from './variants';

const COLUMN_COUNT = 6;
const IMAGES_PER_SHEET = 2 * COLUMN_COUNT;

const SHEET_STYLE = `
  main { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 12px; padding: 12px; background: #888; }
  figure { margin: 0; width: min-content; font: 15px sans-serif; color: #fff; }
  figcaption { height: 38px; }
  img { display: block; zoom: ${1 / Number(process.env.SCREENSHOT_SCALE ?? 1)}; }`;

async function renderSheet(page: Page, fileNames: string[], sheetPath: string) {
  const figures = fileNames.map(fileName => {
    const image = readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'base64');
    const caption = path.basename(fileName, '.png').replace('.', '<br>');
    return `<figure><figcaption>${caption}</figcaption><img src="data:image/png;base64,${image}"></figure>`;
  });
  await page.setContent(
    `<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`,
  );
  await page.locator('main').screenshot({path: sheetPath});
}

/** Lays out this run's screenshots on contact sheets, by area and then by scene. */
export default class ContactSheetReporter implements Reporter {
  private readonly fileNamesByScene = new Map<string, string[]>();

  onTestEnd({title}: TestCase, {annotations}: TestResult) {
    const fileNames = annotations
      .filter(({type}) => type === 'screenshot')
      .map(({description}) => description!);
    this.fileNamesByScene.set(title, [
      ...(this.fileNamesByScene.get(title) ?? []),
      ...fileNames,
    ]);
  }

  async onEnd() {
    const fileNames = [...this.fileNamesByScene.values()].flat();
    if (fileNames.length === 0) {
      return;
    }
    const browser = await chromium.launch(getLaunchOptions());
    const page = await browser.newPage({viewport: {width: 2500, height: 1900}});
    for (const area of new Set(fileNames.map(path.dirname))) {
      const remainingNames = fileNames.filter(
        name => path.dirname(name) === area,
      );
      for (let sheetNumber = 1; remainingNames.length > 0; sheetNumber += 1) {
        const sheetPath = path.join(
          OUTPUT_DIRECTORY,
          `sheets/${area}-${sheetNumber}.png`,
        );
        await renderSheet(
          page,
          remainingNames.splice(0, IMAGES_PER_SHEET),
          sheetPath,
        );
        process.stdout.write(`Contact sheet: ${sheetPath}\n`);
      }
    }
    await browser.close();
  }
}
