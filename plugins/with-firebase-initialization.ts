import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

import { replaceAnchor } from './replace-anchor';

const CONFIGURE_CALL = 'FirebaseApp.configure()';

/**
 * The config plugin of @react-native-firebase/app 26.4 adds the import but does not find its
 * insertion point for the call in this AppDelegate. Remove this plugin when it does.
 */
const withFirebaseInitialization: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(CONFIGURE_CALL)) {
      modConfig.modResults.contents = replaceAnchor(
        contents,
        /didFinishLaunchingWithOptions[^{]+\{\n/,
        `$&    ${CONFIGURE_CALL}\n`,
      );
    }
    return modConfig;
  });

export default withFirebaseInitialization;
