import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

import { replaceAnchor } from './replace-anchor';

function createKotlinMethods(privacyUrl: string): string {
  return `
  private fun redirectRationaleIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${privacyUrl}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    redirectRationaleIntent(intent)
    super.onNewIntent(intent)
  }
`;
}

/** Turns Health Connect's rationale intents, which only start MainActivity, into a deep link. */
const withPrivacyRationale: ConfigPlugin<{ privacyUrl: string }> = (config, { privacyUrl }) =>
  withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes('redirectRationaleIntent')) return modConfig;
    const contentsWithCall = replaceAnchor(
      contents,
      /override fun onCreate\(.*\{\n/,
      '$&    redirectRationaleIntent(intent)\n',
    );
    modConfig.modResults.contents = replaceAnchor(
      contentsWithCall,
      /class MainActivity.*\{/,
      `$&${createKotlinMethods(privacyUrl)}`,
    );
    return modConfig;
  });

export default withPrivacyRationale;
