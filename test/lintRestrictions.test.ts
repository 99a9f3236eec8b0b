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

const UNSUPPORTED_STATEMENTS = [
  'doses.toSorted();',
  'Map.groupBy(doses, getKey);',
  'doseIds.union(otherIds);',
  'doseById.values().map(getKey);',
  'new Intl.RelativeTimeFormat();',
  'Buffer.from(text);',
  'StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });',
];
const SUPPORTED_STATEMENTS = [
  'z.union(schemas);',
  'query.groupBy(column);',
  'Object.values(doseById).map(getKey);',
  'new Intl.DateTimeFormat();',
  'StyleSheet.create({ title: { flexGrow: 1 }, label: { flexGrow: 0, flexShrink: 1 } });',
];
const STATEMENTS = [...NETWORK_STATEMENTS, ...UNSUPPORTED_STATEMENTS, ...SUPPORTED_STATEMENTS];

let lintMessages;

beforeAll(() => {
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--stdin', '--stdin-filename', 'lib/device/example.ts', '--format', 'json'],
    { input: STATEMENTS.join('\n'), encoding: 'utf8' },
  );
  lintMessages = JSON.parse(stdout)[0].messages;
});

function listRejectedStatements(messageText) {
  return lintMessages
    .filter(({ message }) => message.includes(messageText))
    .map(({ line }) => STATEMENTS[line - 1]);
}

test('ESLint rejects each network API in shipped code', () => {
  expect(listRejectedStatements('Network APIs are allowed only in')).toEqual(NETWORK_STATEMENTS);
});

test('ESLint rejects what Hermes and Yoga do not support', () => {
  expect(listRejectedStatements('Unsupported on a phone')).toEqual(UNSUPPORTED_STATEMENTS);
});
