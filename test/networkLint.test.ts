import { spawnSync } from 'node:child_process';

const NETWORK_STATEMENTS = [
  "import 'expo/fetch';",
  'void fetch(address);',
  'void globalThis.fetch(address);',
  'void new XMLHttpRequest();',
  'void new WebSocket(address);',
  'navigator.sendBeacon(address);',
  'void file.upload(address);',
  'void File.downloadFileAsync(address, file);',
];

test('ESLint rejects each network API in shipped code', () => {
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--stdin', '--stdin-filename', 'lib/device/example.ts', '--format', 'json'],
    {
      input: NETWORK_STATEMENTS.join('\n'),
      encoding: 'utf8',
    },
  );
  const rejectedStatements = JSON.parse(stdout)[0]
    .messages.filter(({ message }) => message.includes('Network APIs are allowed only in'))
    .map(({ line }) => NETWORK_STATEMENTS[line - 1]);
  expect(rejectedStatements).toEqual(NETWORK_STATEMENTS);
});
