import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '../expo';
import { ROOT } from '../paths';
import { bundleFaults } from './bundle-sources';

function exportBundles(folder: string): void {
  // Bytecode holds the same modules, and its compiler does not run on every processor.
  const options = ['--platform', 'all', '--source-maps', '--no-bytecode', '--output-dir', folder];
  runExpo(['export', ...options], ROOT);
}

const folder = mkdtempSync(path.join(tmpdir(), 'bundles-'));
try {
  exportBundles(folder);
  const faults = bundleFaults(folder, ROOT);
  if (faults.length > 0) {
    console.error(faults.join('\n'));
    process.exitCode = 1;
  } else {
    console.log('The iOS, Android and web bundles hold src/ and nothing from dev/ or test/.');
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
