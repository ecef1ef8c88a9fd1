const { withDangerousMod } = require('expo/config-plugins');
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Writes a file under android/app/src. `write` is given what the file holds, if it exists. */
exports.withAndroidFile = (config, name, write) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, write(existsSync(file) ? readFileSync(file, 'utf8') : undefined));
      return mod;
    },
  ]);
