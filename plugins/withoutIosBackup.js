// @ts-check
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DATABASE = `    // Keeps the database out of backups and device transfers.
    if var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      folder.appendPathComponent("SQLite", isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/**
 * Marks expo-sqlite's folder as excluded from backup at each launch. Prebuild fails if the anchor is gone.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASE,
      tag: 'rowloupe-no-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
