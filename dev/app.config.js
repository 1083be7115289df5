const { expo } = require('../app.json');

// Icons, permissions and plugins belong to the native build, which is made from the repository root.
const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
};
