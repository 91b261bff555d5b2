// @ts-check
const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * Writes a file under android/app/src.
 * @type {import('expo/config-plugins').ConfigPlugin<{ path: string, content: string }>}
 */
module.exports = (config, { path, content }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, content);
      return mod;
    },
  ]);
