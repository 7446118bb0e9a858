import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { downloadPublicUrl, MAX_REDIRECT_COUNT } from '@traklin/server/share-import/download';
import {
  IMPORT_RATE_LIMIT,
  MAX_CONCURRENT_IMPORTS,
  MAX_PAGE_BYTES,
} from '@traklin/server/share-import/limits';
import { readInWorker } from '@traklin/server/share-import/reader-pool';
import { Router } from 'express';
import sharp from 'sharp';

import { createJpeg } from '../support/images';
import { startLoopbackServer } from '../support/loopback-server';
import { startTestServer } from '../support/server';
import { waitUntil } from '../support/wait-until';

const PAGE = '<meta property="og:site_name" content="Lumen"><h1>Dome pendant</h1><p>€450';

// Every URL in this file names one of these two servers. Only `shop` is exempt from the guard.
const shopRouter = Router();
const shop = await startLoopbackServer(shopRouter);
const internalServer = await startLoopbackServer((_request, response) => response.send(PAGE));
const isTrustedUrl = (url) => url.origin === shop.url;
const server = await startTestServer({ adapters: { isTrustedImportUrl: isTrustedUrl } });
after(() => Promise.all([shop.stop(), internalServer.stop(), server.stop()]));

/** Adds a route to the shop and returns its URL. */
function addRoute(sendResponse) {
  const path = `/${randomUUID()}`;
  shopRouter.get(path, (_request, response) => sendResponse(response));
  return shop.url + path;
}

const serveBody = (body, type = 'text/html') =>
  addRoute((response) => response.setHeader('Content-Type', type).end(body));
const serveRedirect = (url) => addRoute((response) => response.redirect(url));
const servePageWithImage = (url) => serveBody(`<meta property="og:image" content="${url}">${PAGE}`);

async function importUrl(url) {
  const { member } = await server.createStudio();
  return member.call('importItem', { url });
}

describe('POST /items/import', () => {
  test('answers the fields of the page that shared text links to', async () => {
    const url = serveRedirect(serveBody(PAGE));
    assert.deepEqual(await importUrl(`Look: ${url}.`), {
      isReadable: true,
      name: 'Dome pendant',
      vendor: 'Lumen',
      sku: null,
      unitPriceMinor: 45_000,
      currency: 'EUR',
      image: null,
      productUrl: url,
    });
  });

  test('answers only the link and its domain for a blocked page', async () => {
    const url = addRoute((response) => response.status(403).send(PAGE));
    assert.deepEqual(await importUrl(url), {
      isReadable: false,
      name: '127.0.0.1',
      vendor: null,
      sku: null,
      unitPriceMinor: null,
      currency: null,
      image: null,
      productUrl: url,
    });
  });

  test('reduces the picture to 2,048 pixels', async () => {
    const imageUrl = serveBody(await createJpeg({ width: 4_096, height: 64 }), 'image/jpeg');
    const { image } = await importUrl(servePageWithImage(imageUrl));
    const { width } = await sharp(Buffer.from(image.split(',')[1], 'base64')).metadata();
    assert.equal(width, 2_048);
  });

  test('leaves out an SVG picture', async () => {
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const { name, image } = await importUrl(servePageWithImage(serveBody(svg, 'image/png')));
    assert.deepEqual({ name, image }, { name: 'Dome pendant', image: null });
  });

  test('decodes a windows-1255 page', async () => {
    const bytes = Buffer.from('<h1>\xee\xf0\xe5\xf8\xe4</h1>', 'latin1');
    const { name } = await importUrl(serveBody(bytes, 'text/html; charset=windows-1255'));
    assert.equal(name, 'מנורה');
  });

  test('truncates a long name between characters', async () => {
    const { name } = await importUrl(serveBody(`<title>Lamp${'💡'.repeat(100)}</title>`));
    assert.equal(name, `Lamp${'💡'.repeat(57)}…`);
  });

  for (const url of ['a nice lamp', `ftp://127.0.0.1:${internalServer.port}/`, 'http://[']) {
    test(`refuses "${url.slice(0, 15)}" as invalid`, () =>
      assert.rejects(importUrl(url), { status: 400, fields: { url: 'invalid_url' } }));
  }
});

describe('the address guard', () => {
  for (const host of ['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]']) {
    test(`sends no request to a loopback server written as ${host}`, async () => {
      await importUrl(`http://${host}:${internalServer.port}/`);
      assert.deepEqual(internalServer.requestedPaths, []);
    });
  }

  test('checks a redirect', async () => {
    await importUrl(serveRedirect(internalServer.url));
    assert.deepEqual(internalServer.requestedPaths, []);
  });

  test('checks the picture', async () => {
    const { isReadable } = await importUrl(servePageWithImage(internalServer.url));
    assert.equal(isReadable, true);
    assert.deepEqual(internalServer.requestedPaths, []);
  });
});

describe('the limits', () => {
  test('a redirect loop ends', async () => {
    const initialCount = shop.requestedPaths.length;
    await importUrl(addRoute((response) => response.redirect(response.req.url)));
    assert.equal(shop.requestedPaths.length - initialCount, MAX_REDIRECT_COUNT + 1);
  });

  for (const [byteCount, expected] of [
    [1_000, true],
    [MAX_PAGE_BYTES + 1, false],
  ]) {
    test(`a gzip page of ${byteCount} bytes has isReadable ${expected}`, async () => {
      const body = gzipSync(PAGE.padEnd(byteCount));
      const headers = { 'Content-Type': 'text/html', 'Content-Encoding': 'gzip' };
      const { isReadable } = await importUrl(
        addRoute((response) => response.set(headers).end(body)),
      );
      assert.equal(isReadable, expected);
    });
  }

  test('a body that never ends is aborted', async () => {
    const url = addRoute((response) => response.write(PAGE));
    const options = {
      accept: '*/*',
      maxBytes: 1_000,
      signal: AbortSignal.timeout(100),
      isTrustedUrl,
    };
    await assert.rejects(downloadPublicUrl(url, options), { code: 'ERR_CANCELED' });
  });

  test('a user past the rate limit is refused', async () => {
    const { member } = await server.createStudio();
    const input = { url: serveBody(PAGE) };
    for (let count = 0; count < IMPORT_RATE_LIMIT.maxCount; count++) {
      await member.call('importItem', input);
    }
    await assert.rejects(member.call('importItem', input), { status: 429 });
  });

  test('an import past the concurrency limit is refused', async () => {
    const { admin, member } = await server.createStudio();
    const openResponses = [];
    const input = { url: addRoute((response) => openResponses.push(response)) };
    const imports = Array.from({ length: MAX_CONCURRENT_IMPORTS }, (_, index) =>
      [admin, member][index % 2].call('importItem', input),
    );
    await waitUntil(() => openResponses.length === MAX_CONCURRENT_IMPORTS);

    await assert.rejects(member.call('importItem', input), { status: 503 });
    for (const response of openResponses) response.sendStatus(404);
    await Promise.all(imports);
  });

  test('a timer on the main thread aborts a slow parse', async () => {
    const bytes = Buffer.from('<div>'.repeat(1_000_000));
    const reading = readInWorker(
      { url: shop.url, contentType: 'text/html', bytes },
      AbortSignal.timeout(200),
    );
    await assert.rejects(reading, { name: 'AbortError' });
  });
});
