import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import busboy from 'busboy';

import { createHttpEstimationClient } from './httpEstimationClient';

// jest-expo replaces these globals with stubs of their native versions. These are Node's own.
const nodeGlobals = runInThisContext('({ fetch, File, FormData, AbortController })');

const PHOTO_BYTES = Buffer.from([0xff, 0xd8, 0x0d, 0x0a, 0x00, 0xff, 0xd9]);
const VALID_BODY = JSON.stringify({
  value: 5.4,
  unit: 't/ha',
  confidence: 'medium',
  modelVersion: 'v3',
});

let server;

beforeEach(() => {
  globalThis.FormData = nodeGlobals.FormData;
});

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

function requestEstimate(
  url,
  { signal = new nodeGlobals.AbortController().signal, fetch = nodeGlobals.fetch } = {},
) {
  const openPhoto = () => new nodeGlobals.File([PHOTO_BYTES], 'photo.jpg', { type: 'image/jpeg' });
  return createHttpEstimationClient({ url, openPhoto, fetch }).estimate(
    'yield',
    'file:///photo.jpg',
    signal,
  );
}

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/estimate`;
}

const startReplyServer = (status, body) =>
  startServer((_request, response) => response.writeHead(status).end(body));

async function readFormParts(request) {
  const parts = [];
  const parser = busboy({ headers: request.headers })
    .on('field', (name, value) => parts.push({ name, value }))
    .on('file', (name, stream, { mimeType }) =>
      parts.push(buffer(stream).then((bytes) => ({ name, mimeType, hex: bytes.toString('hex') }))),
    );
  await once(request.pipe(parser), 'close');
  return Promise.all(parts);
}

describe('the HTTP estimation client', () => {
  it('posts only the kind and the JPEG', async () => {
    let received;
    const url = await startServer(async (request, response) => {
      received = { method: request.method, parts: await readFormParts(request) };
      response.end(VALID_BODY);
    });
    await requestEstimate(url);
    expect(received).toEqual({
      method: 'POST',
      parts: [
        { name: 'kind', value: 'yield' },
        { name: 'photo', mimeType: 'image/jpeg', hex: PHOTO_BYTES.toString('hex') },
      ],
    });
  });

  it('returns a valid result', async () => {
    expect(await requestEstimate(await startReplyServer(200, VALID_BODY))).toEqual(
      JSON.parse(VALID_BODY),
    );
  });

  it.each([
    [422, '{"code":"NOT_RICE"}', 'NOT_RICE'],
    [400, '{"code":"TOO_DARK"}', 'REFUSED'],
    [403, 'Forbidden', 'REFUSED'],
    [429, '', 'SERVICE_UNAVAILABLE'],
    [503, '<html>', 'SERVICE_UNAVAILABLE'],
    [200, '<html>Sign in</html>', 'INVALID_RESPONSE'],
    [200, VALID_BODY.slice(0, 20), 'INVALID_RESPONSE'],
    [200, '{"value":1e999,"unit":"t/ha"}', 'INVALID_RESPONSE'],
    [200, '{"value":5400,"unit":"kg/ha"}', 'INVALID_RESPONSE'],
  ])('turns status %s with the body %s into %s', async (status, body, code) => {
    await expect(requestEstimate(await startReplyServer(status, body))).rejects.toMatchObject({
      code,
    });
  });

  it('reports a dropped connection as NETWORK', async () => {
    const url = await startServer((request) => request.socket.destroy());
    await expect(requestEstimate(url)).rejects.toMatchObject({ code: 'NETWORK' });
  });

  it('reports an abort during a stalled body as TIMEOUT', async () => {
    const controller = new nodeGlobals.AbortController();
    const url = await startServer((_request, response) => response.write(VALID_BODY.slice(0, 10)));
    const fetch = (...args) =>
      nodeGlobals.fetch(...args).finally(() => setTimeout(() => controller.abort(), 0));
    await expect(requestEstimate(url, { signal: controller.signal, fetch })).rejects.toMatchObject({
      code: 'TIMEOUT',
    });
  });

  it('reports the truncated body that Android returns after an abort as TIMEOUT', async () => {
    const controller = new nodeGlobals.AbortController();
    const readTruncatedBody = async () => {
      controller.abort();
      return VALID_BODY.slice(0, 10);
    };
    const fetch = async () => ({ ok: true, status: 200, text: readTruncatedBody });
    await expect(
      requestEstimate('unused', { signal: controller.signal, fetch }),
    ).rejects.toMatchObject({ code: 'TIMEOUT' });
  });

  it('does not follow a redirect', async () => {
    const requestedPaths = [];
    const url = await startServer((request, response) => {
      requestedPaths.push(request.url);
      response.writeHead(307, { Location: '/elsewhere' }).end();
    });
    await expect(requestEstimate(url)).rejects.toMatchObject({ code: 'NETWORK' });
    expect(requestedPaths).toEqual(['/estimate']);
  });
});
