// @ts-check
const withAndroidFile = require('./withAndroidFile');

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Takes the INTERNET permission from Android release builds. Debug builds keep it, to reach Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withAndroidFile(config, { path: 'release/AndroidManifest.xml', content: MANIFEST });
