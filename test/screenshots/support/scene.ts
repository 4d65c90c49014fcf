import type {Page} from '@playwright/test';
import path from 'node:path';

import {i18n} from '../../../src/i18n';
import {
  launchApp,
  test as e2eTest,
  type Account,
  type LaunchOptions,
} from '../../e2e/support';
import type {CreateBill} from '../../e2e/support/bills';
import {
  createExtremeBusiness,
  loadDemoBusiness,
  type Business,
} from './businesses';
import {SceneNetwork} from './SceneNetwork';
import {
  OUTPUT_DIRECTORY,
  PHONES,
  VARIANTS,
  type Display,
  type Variant,
} from './variants';

export interface SceneContext {
  page: Page;
  /** Shared by all scenes of a variant. A scene that writes creates its own. */
  business: Business;
  network: SceneNetwork;
  createBill: CreateBill;
  /** Starts the app as `account`, or at Sign-in when it is null. */
  openApp(account: Account | null, options?: LaunchOptions): Promise<void>;
  /** Translates into the variant's language: `t('common:actions.save')`. */
  t: typeof i18n.t;
}

const test = e2eTest.extend<object, {variant: Variant; business: Business}>({
  variant: [VARIANTS.en, {scope: 'worker', option: true}],
  business: [
    async ({variant, createBill}, provide) =>
      provide(
        await (variant.data === 'demo'
          ? loadDemoBusiness()
          : createExtremeBusiness(createBill)),
      ),
    {scope: 'worker', timeout: 120_000},
  ],
});

async function createDisplaySetter(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  return async ({colorScheme, width}: Display) => {
    const {insets, viewport} = PHONES[width];
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize(viewport);
    await page.emulateMedia({colorScheme});
  };
}

/** Returns the test body that plays a scene and captures it on each display of the variant. */
function createSceneTest(
  name: string,
  play: (context: SceneContext) => Promise<void>,
): Parameters<typeof test>[2] {
  return async (
    {page, business, createBill, variant, watchErrors},
    testInfo,
  ) => {
    const {language, displays} = variant;
    const network = new SceneNetwork(page);
    const setDisplay = await createDisplaySetter(page);
    watchErrors(page.context());
    await i18n.changeLanguage(language);
    await setDisplay(displays[0]);

    await play({
      page,
      business,
      network,
      createBill,
      openApp: (account, options) =>
        launchApp(page, account, {language, ...options}),
      t: i18n.t,
    });

    // A pointer that rests on a control would show its hover style.
    await page.mouse.move(0, 0);
    for (const display of displays) {
      const fileName = `${name}.${testInfo.project.name}-${display.colorScheme}-${display.width}.png`;
      const filePath = path.join(OUTPUT_DIRECTORY, fileName);
      await setDisplay(display);
      await network.waitUntilIdle();
      await page.screenshot({path: filePath, animations: 'disabled'});
      testInfo.annotations.push({type: 'screenshot', description: fileName});
    }
    await page.unrouteAll({behavior: 'ignoreErrors'});
  };
}

/** Declares a scene named 'area/state'. `play` drives the app to the state to capture. */
export function scene(
  name: string,
  play: (context: SceneContext) => Promise<void>,
) {
  test(name, createSceneTest(name, play));
}
