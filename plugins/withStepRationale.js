const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const RATIONALE_ACTIONS = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
];

const createKotlinMethods = (url) => `
  private fun convertRationaleIntent(intent: android.content.Intent): android.content.Intent =
    if (intent.action in setOf(${RATIONALE_ACTIONS.map((action) => `"${action}"`).join(', ')}))
      android.content.Intent(android.content.Intent.ACTION_VIEW, android.net.Uri.parse("${url}"))
    else intent

  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(convertRationaleIntent(intent))
  }
`;

const insertCode = (src, tag, newSrc, anchor, offset) =>
  CodeGenerator.mergeContents({ src, tag, newSrc, anchor, offset, comment: '//' }).contents;

/** Returns the Kotlin `source` of MainActivity, changed so that a rationale intent opens `url`. */
function addRationaleRedirect(source, url) {
  const withMethods = insertCode(source, 'step-rationale-methods', createKotlinMethods(url), /class MainActivity/, 1);
  const conversion = '    intent = convertRationaleIntent(intent)';
  return insertCode(withMethods, 'step-rationale-launch', conversion, /super\.onCreate\(/, 0);
}

/**
 * Health Connect asks for the privacy rationale with an intent that has no URL, which React Native does not pass on.
 * This plugin turns that intent into a deep link to the rationale screen.
 */
module.exports = function withStepRationale(config) {
  return withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    modResults.contents = addRationaleRedirect(modResults.contents, `${config.scheme}://step-privacy`);
    return activityConfig;
  });
};
