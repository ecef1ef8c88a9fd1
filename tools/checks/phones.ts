import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '../expo';
import { ROOT } from '../paths';
import { androidPromises } from './android-project';
import { iosPromises } from './ios-project';

function prebuild(folder: string): void {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets/images']) {
    cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], folder);
}

async function checkPhones() {
  const folder = mkdtempSync(path.join(tmpdir(), 'phones-'));
  try {
    prebuild(folder);
    const systems = { Android: await androidPromises(folder), iOS: iosPromises(folder) };
    for (const [system, promises] of Object.entries(systems)) {
      for (const [promise, kept] of Object.entries(promises)) {
        console.log(`${kept ? 'ok    ' : 'FAILED'} ${system}: ${promise}`);
        if (!kept) process.exitCode = 1;
      }
    }
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

void checkPhones();
