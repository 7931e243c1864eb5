const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_CONFIG_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase's build steps fail without its configuration file, so a platform that
// lacks the file does not link it. A release build requires the file.
const unlinkedPlatforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIG_FILES)
    .filter(([, filePath]) => !existsSync(join(__dirname, filePath)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: unlinkedPlatforms },
    '@react-native-firebase/crashlytics': { platforms: unlinkedPlatforms },
  },
};
