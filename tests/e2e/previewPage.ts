import { readFile } from 'node:fs/promises';
import { test as base, expect, type Page } from '@playwright/test';

type Name = string | RegExp;

/** The browser preview, addressed by roles and labels. Covered screens are ignored. */
export class PreviewPage {
  constructor(readonly page: Page) {}

  async openApp(query = '') {
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: 150_000 });
  }

  getControl(name: Name, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getInput(label: string) {
    return this.getControl(label, 'textbox');
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Presses the control of an open dialog, or else the first one on the screen. */
  async pressControl(name: Name, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.getControl(name, role).first().waitFor();
    const inDialog = this.page.getByRole('dialog').getByRole(role, { name, exact: true });
    await (
      (await inDialog.count()) > 0 ? inDialog.last() : this.getControl(name, role).first()
    ).click();
  }

  async pickDate(inputName: Name, date: string) {
    await this.pressControl(inputName);
    await this.getInput('YYYY-MM-DD').fill(date);
    await this.pressControl('Done');
  }

  async pickGalleryFile(filePath: string) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressControl('Gallery');
    await (await chooser).setFiles(filePath);
  }

  async downloadFile(buttonName: Name) {
    const downloadEvent = this.page.waitForEvent('download');
    await this.pressControl(buttonName);
    const download = await downloadEvent;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** A phone keeps the three choices of a comparison behind one button. */
  async openComparisonChoice(label: string) {
    await this.getControl('Share this comparison').waitFor();
    if (await this.getControl('What to compare').isVisible())
      await this.pressControl('What to compare');
    await this.pressControl(new RegExp(`^${label}, `));
  }

  async dragAcrossChart(fromFraction: number, toFraction: number, stepCount = 20) {
    const box = await this.getControl(/^Chart of/, 'img').boundingBox();
    if (!box) throw new Error('The chart has no bounding box');
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + box.width * fromFraction, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width * toFraction, y, { steps: stepCount });
    await this.page.mouse.up();
  }
}

/** Every test also fails on a console error or an uncaught exception. */
export const test = base.extend<{ app: PreviewPage }>({
  app: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await runTest(new PreviewPage(page));
    expect(errors).toEqual([]);
  },
});
