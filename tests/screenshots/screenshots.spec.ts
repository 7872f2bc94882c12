import { test } from '../e2e/previewPage';
import * as comparisonTours from './comparisonTours';
import * as recordingTours from './recordingTours';

const SETTLE_MS = 600;

const SIZES = [
  { width: 360, height: 740, insets: { top: 24, bottom: 16 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 834, height: 1194, insets: { top: 24, bottom: 20 } },
  { width: 1194, height: 834, insets: { top: 24, bottom: 20 } },
];

const APPEARANCES = [
  { name: 'light', colorScheme: 'light', fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', fontScale: 1.3 },
] as const;

/** A browser has no font scale, so this multiplies the sizes in each rule as it is inserted. */
function scaleFonts(fontScale: number) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (_match, property, size) => `${property}:${size * fontScale}px`,
    );
    return insertRule.call(this, scaledRule, index);
  };
}

for (const { width, height, insets } of SIZES) {
  for (const { name: appearance, colorScheme, fontScale } of APPEARANCES) {
    const variant = `${width}x${height}-${appearance}`;
    test.describe(variant, () => {
      test.use({ viewport: { width, height }, colorScheme });

      for (const [tourName, runTour] of Object.entries({ ...recordingTours, ...comparisonTours })) {
        test(tourName, async ({ app, page }) => {
          const session = await page.context().newCDPSession(page);
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await page.addInitScript(scaleFonts, fontScale);
          await runTour(app, async (name, settleMs = SETTLE_MS) => {
            await page.waitForTimeout(settleMs);
            await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
          });
        });
      }
    });
  }
}
