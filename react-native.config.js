// Links Firebase only in a build with credentials. app.config.ts requires both files or neither.
const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_JSON
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
