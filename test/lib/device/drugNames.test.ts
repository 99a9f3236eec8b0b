import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { Unavailable } from '@/lib/core/services/drugNames';
import { createDeviceDrugNames } from '@/lib/device/drugNames';

let requests: object[];
let sendResponse: (response) => void;

const server = createServer(async (request, response) => {
  requests.push({
    method: request.method,
    url: request.url,
    headers: request.headers,
    body: await readText(request),
  });
  sendResponse(response);
});

const getSourceUrl = (protocol = 'https') =>
  `${protocol}://127.0.0.1:${(server.address() as AddressInfo).port}/names`;

/** The local server has no certificate, so the request is sent to it without TLS. */
const createClient = (sourceUrl) =>
  createDeviceDrugNames(sourceUrl, (url, options) => fetch(String(url).replace('https:', 'http:'), options));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => void (requests = []));
afterEach(() => jest.useRealTimers());
afterAll(() => server.close().closeAllConnections());

test('search sends only the text and returns at most 20 names that fit the form', async () => {
  const validMatches = [
    { name: 'Metformin', rxcui: '6809' },
    ...Array.from({ length: 30 }, (_, index) => ({ name: `Name ${index}` })),
  ];
  sendResponse = (response) =>
    response.end(JSON.stringify({ matches: [{ name: 'x'.repeat(81) }, ...validMatches] }));
  expect(await createClient(getSourceUrl()).search('mét "&')).toEqual(validMatches.slice(0, 20));
  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/names',
      body: '{"text":"mét \\"&"}',
      headers: { 'user-agent': 'Dosewren', 'accept-language': '*' },
    },
  ]);
});

test.each([
  ['an error status', (response) => response.writeHead(500).end('{"matches":[]}')],
  ['a redirect', (response) => response.writeHead(307, { location: '/other' }).end()],
  ['an HTML page', (response) => response.end('<html>Sign in to Wi-Fi</html>')],
  ['an invalid rxcui', (response) => response.end('{"matches":[{"name":"A","rxcui":"abc"}]}')],
  ['a closed connection', (response) => response.destroy()],
])('search throws Unavailable after %s', async (_, handler) => {
  sendResponse = handler;
  await expect(createClient(getSourceUrl()).search('met')).rejects.toThrow(Unavailable);
  expect(requests).toHaveLength(1);
});

test('search sends nothing without an HTTPS source', async () => {
  for (const sourceUrl of [undefined, getSourceUrl('http')]) {
    await expect(createClient(sourceUrl).search('met')).rejects.toThrow(Unavailable);
  }
  expect(requests).toEqual([]);
});

test('search throws Unavailable after the timeout', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  sendResponse = () => jest.advanceTimersByTime(8_000);
  await expect(createClient(getSourceUrl()).search('met')).rejects.toThrow(Unavailable);
});
