import { hash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TEXTS_LOCK_FILE } from '../paths';
import { fetchTexts, TextsUnavailableError } from './fetch-texts';
import { readSources } from './sources';

const TEXT = 'In principio';
let folder, server, source, respond, report;

beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'texts-'));
  report = jest.fn();
  respond = jest.fn((response) => response.end(TEXT));
  server = createServer((_request, response) => respond(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/john`;
  source = { file: 'bible/john.txt', sha256: hash('sha256', TEXT), url };
});

afterEach(() => {
  server.close().closeAllConnections();
  rmSync(folder, { recursive: true });
});

const fileIn = (place) => path.join(folder, place, source.file);
const fetched = () => readFileSync(fileIn('texts'), 'utf8');

function put(place, text) {
  mkdirSync(path.dirname(fileIn(place)), { recursive: true });
  writeFileSync(fileIn(place), text);
}

const run = (options = {}) =>
  fetchTexts([source], {
    textsDir: path.join(folder, 'texts'),
    mirrorDir: path.join(folder, 'mirror'),
    report,
    ...options,
  });

test('copies from the mirror over a damaged file, without the network', async () => {
  put('mirror', TEXT);
  put('texts', 'In prin');
  await run();
  expect(fetched()).toBe(TEXT);
  expect(respond).not.toHaveBeenCalled();
});

test('downloads once, with progress', async () => {
  await run();
  await run();
  expect(fetched()).toBe(TEXT);
  expect(respond).toHaveBeenCalledTimes(1);
  expect(report).toHaveBeenCalledWith('Downloaded 1 of 1.');
});

test.each([
  ['mirror', () => put('mirror', 'altered')],
  ['server', () => respond.mockImplementation((response) => response.end('altered'))],
])('refuses an altered file from the %s', async (_origin, alter) => {
  alter();
  await expect(run()).rejects.toThrow(/bible\/john.txt from .* locked SHA-256/);
  expect(existsSync(fileIn('texts'))).toBe(false);
});

test.each([
  ['HTTP 404', {}, () => respond.mockImplementation((response) => response.writeHead(404).end())],
  ['no answer', { patienceMs: 50 }, () => respond.mockImplementation(() => {})],
  ['ECONNREFUSED', {}, () => server.close()],
])('says that the texts are unavailable after %s', async (reason, options, fail) => {
  fail();
  const error = await run(options).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(TextsUnavailableError);
  expect(error.message).toContain(reason);
});

test('the lock file names 308 texts', () => {
  expect(readSources(TEXTS_LOCK_FILE)).toHaveLength(308);
});
