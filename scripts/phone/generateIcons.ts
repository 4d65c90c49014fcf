/** Renders every launcher, notification and splash image from assets/icon.svg. Needs `rsvg-convert` (librsvg). */
import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Rokad/Images.xcassets';
const LAUNCHER_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const source = readFileSync('assets/icon.svg', 'utf8');

function extractFromSource(pattern: RegExp): string {
  const match = pattern.exec(source);
  if (!match) {
    throw new Error(`assets/icon.svg does not match ${pattern}`);
  }
  return match[1];
}

const backgroundColor = extractFromSource(/<rect [^>]*fill="([^"]+)"/);
const glyph = extractFromSource(/(<path [^>]+>)/);

/** Draws the central 72 of 108 units, which is the part that an adaptive icon shows. */
function renderPng(path: string, size: number, background: string): void {
  const input = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">${background}${glyph}</svg>`;
  execFileSync('rsvg-convert', ['-w', `${size}`, '-h', `${size}`, '-o', path], {
    input,
  });
}

function createBackground(inset: number, radius: number): string {
  const [offset, edge] = [18 + inset, 72 - 2 * inset];
  return `<rect x="${offset}" y="${offset}" width="${edge}" height="${edge}" rx="${radius}" fill="${backgroundColor}"/>`;
}

function writeVectorDrawable(
  name: string,
  sizeDp: number,
  viewport: number,
): void {
  const offset = (viewport - 108) / 2;
  writeFileSync(
    `${ANDROID_RESOURCES}/drawable/${name}.xml`,
    `<!-- Generated from assets/icon.svg by npm run generate:icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewport}"
    android:viewportHeight="${viewport}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        <path
            android:pathData="${extractFromSource(/ d="([^"]+)"/)}"
            android:strokeColor="${extractFromSource(/ stroke="([^"]+)"/)}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${extractFromSource(/ stroke-width="([^"]+)"/)}" />
    </group>
</vector>
`,
  );
}

/** An asset catalog's file names end in their size in pixels, as in `icon-120.png`. */
function renderImageSet(name: string, background: string): void {
  const {images}: {images: {filename: string}[]} = JSON.parse(
    readFileSync(`${IOS_ASSETS}/${name}/Contents.json`, 'utf8'),
  );
  for (const {filename} of images) {
    const size = Number(filename.replace(/\D/g, ''));
    renderPng(`${IOS_ASSETS}/${name}/${filename}`, size, background);
  }
}

writeVectorDrawable('ic_launcher_foreground', 108, 108);
writeVectorDrawable('ic_notification', 24, 48);
for (const [density, size] of Object.entries(LAUNCHER_SIZES)) {
  const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  renderPng(`${directory}/ic_launcher.png`, size, createBackground(5, 12));
  renderPng(
    `${directory}/ic_launcher_round.png`,
    size,
    createBackground(3, 33),
  );
}
renderImageSet('AppIcon.appiconset', createBackground(0, 0));
renderImageSet('SplashLogo.imageset', '');
