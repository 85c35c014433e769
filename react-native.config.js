const {existsSync} = require('node:fs');
const path = require('node:path');

const hasFirebaseConfig = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

module.exports = {
  // The build phase that uploads symbols to Crashlytics fails without the configuration file.
  dependencies: hasFirebaseConfig
    ? {}
    : {
        '@react-native-firebase/crashlytics': {
          platforms: {ios: {scriptPhases: []}},
        },
      },
};
