import type { PreviewPage } from '../e2e/previewPage';

export type CaptureScreen = (name: string, settleMs?: number) => Promise<void>;

export function openApp(app: PreviewPage, query = '') {
  return app.openApp(`panel=hidden&${query}`);
}

export function revealText(app: PreviewPage, text: string | RegExp) {
  return app
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
