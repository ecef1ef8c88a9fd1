const { expo } = require('../app.json');

// The dev project only serves JavaScript, so it needs none of the native settings.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['web', 'ios', 'android'],
  web: { output: expo.web.output },
};
