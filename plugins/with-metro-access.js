const { withAndroidFile } = require('./android-files');

const INTERNET =
  '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>';

const allowInternet = (manifest) =>
  manifest.includes(INTERNET)
    ? manifest
    : manifest.replace('<application', `${INTERNET}\n\n    <application`);

/** app.json blocks INTERNET. A debug build's own manifest outranks that, and gives it back. */
module.exports = (config) =>
  ['debug', 'debugOptimized'].reduce(
    (next, build) => withAndroidFile(next, `${build}/AndroidManifest.xml`, allowInternet),
    config,
  );
