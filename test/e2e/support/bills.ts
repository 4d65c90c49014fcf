import type {Page} from '@playwright/test';
import {randomInt} from 'node:crypto';

export type CreateBill = (amount?: string) => Promise<Buffer>;

/** Runs in the browser. Returns the JPEG in base64. */
function drawBill({amount, billNumber}: {amount: string; billNumber: number}) {
  const canvas = document.createElement('canvas');
  canvas.width = 900;
  canvas.height = 1200;
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#6f6257';
  context.fillRect(0, 0, 900, 1200);
  context.rotate(0.02);
  context.fillStyle = '#fbf8ef';
  context.fillRect(110, 50, 700, 1080);
  context.fillStyle = '#26262b';
  context.font = 'bold 56px monospace';
  context.fillText('GUPTA HARDWARE', 220, 170);
  context.font = '36px monospace';
  const separator = '-'.repeat(27);
  [
    `Bill no. ${billNumber}`,
    separator,
    'Copper wire 2.5 mm',
    'PVC conduit 25 mm',
    'Switch board',
    separator,
    `TOTAL Rs ${amount}`,
    'Paid in cash',
  ].forEach((line, index) => context.fillText(line, 165, 300 + index * 95));
  return canvas.toDataURL('image/jpeg', 0.8).split(',')[1];
}

/** Each bill has a random number, so that the server does not flag its photo as a duplicate. */
export async function renderBill(page: Page, amount = '1200.00') {
  const billNumber = randomInt(1e9);
  return Buffer.from(
    await page.evaluate(drawBill, {amount, billNumber}),
    'base64',
  );
}
