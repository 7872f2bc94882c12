import {
  EstimationError,
  parseEstimationResult,
  type EstimationErrorCode,
} from '@/domain/estimates';

import type { EstimationClient } from '../types';

export interface HttpEstimationOptions {
  url: string;
  /** The stored JPEG as a form part. Its own name and type are sent. */
  openPhoto: (photoUri: string) => Blob;
  fetch: (url: string, init: RequestInit) => Promise<Pick<Response, 'ok' | 'status' | 'text'>>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function getErrorCode(status: number, content: unknown): EstimationErrorCode {
  if (status >= 500 || status === 429) return 'SERVICE_UNAVAILABLE';
  const isNotRice =
    typeof content === 'object' &&
    content !== null &&
    'code' in content &&
    content.code === 'NOT_RICE';
  return isNotRice ? 'NOT_RICE' : 'REFUSED';
}

/** The client side of docs/estimation-api.yaml. */
export function createHttpEstimationClient(options: HttpEstimationOptions): EstimationClient {
  const postForm = async (body: FormData, signal: AbortSignal) => {
    try {
      // A redirect could send the photo to another host, or without TLS.
      const response = await options.fetch(options.url, {
        method: 'POST',
        headers: { Accept: 'application/json' },
        body,
        credentials: 'omit',
        redirect: 'error',
        signal,
      });
      return { isOk: response.ok, status: response.status, text: await response.text() };
    } catch (cause) {
      // Expo's fetch rejects an abort with a plain Error, so only the signal identifies it.
      throw new EstimationError(signal.aborted ? 'TIMEOUT' : 'NETWORK', { cause });
    }
  };

  return {
    async estimate(kind, photoUri, signal) {
      const form = new FormData();
      form.append('kind', kind);
      form.append('photo', options.openPhoto(photoUri));

      const { isOk, status, text } = await postForm(form, signal);
      // After an abort, Android resolves text() with the truncated body.
      if (signal.aborted) throw new EstimationError('TIMEOUT');
      const content = parseJson(text);
      if (!isOk) throw new EstimationError(getErrorCode(status, content));
      return parseEstimationResult(kind, content);
    },
  };
}
