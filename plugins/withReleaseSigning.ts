import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const APPLY_STATEMENT = "apply from: '../../plugins/releaseSigning.gradle'";

/** Applies the signing script last, so that it overrides the template's debug key. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(APPLY_STATEMENT)) {
      modConfig.modResults.contents += `\n${APPLY_STATEMENT}\n`;
    }
    return modConfig;
  });

export default withReleaseSigning;
