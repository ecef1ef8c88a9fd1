import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleFaults } from './bundle-sources';

const CLEAN = ['/index.ts', '/src/start.tsx', '/node_modules/some-library/dev/test/index.js'];

function faultsOf(sourcesByPlatform) {
  const exported = mkdtempSync(path.join(tmpdir(), 'maps-'));
  for (const [platform, sources] of Object.entries(sourcesByPlatform)) {
    const folder = path.join(exported, '_expo/static/js', platform);
    const sections = sources.map((source) => ({ map: { sources: [source] } }));
    mkdirSync(folder, { recursive: true });
    writeFileSync(path.join(folder, 'index.js.map'), JSON.stringify({ sections }));
  }
  const faults = bundleFaults(exported, '/project');
  rmSync(exported, { recursive: true });
  return faults;
}

test('bundles of the app and its libraries pass', () => {
  expect(faultsOf({ ios: CLEAN, android: CLEAN, web: CLEAN })).toEqual([]);
});

test.each([
  ['/dev/panel.tsx', 'dev/panel.tsx'],
  ['test/clock.ts', 'test/clock.ts'],
  ['/project/dev/index.ts', 'dev/index.ts'],
  ['/src/domain/day.test.ts', 'src/domain/day.test.ts'],
])('%s in a bundle is a fault', (source, name) => {
  expect(faultsOf({ ios: CLEAN, android: [...CLEAN, source], web: CLEAN })).toEqual([
    `A production bundle holds ${name}.`,
  ]);
});

test('a missing map, or one without the app, proves nothing', () => {
  expect(faultsOf({ ios: ['/node_modules/expo/src/Expo.ts'], web: CLEAN })).toEqual([
    'No ios source map lists src/, so nothing is proven.',
    'No android source map lists src/, so nothing is proven.',
  ]);
});
