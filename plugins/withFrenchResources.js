const { withAppBuildGradle } = require('expo/config-plugins');

const LOCALE_FILTER = 'android.androidResources.localeFilters.add("fr")';

/** Drops the libraries' other translations, so that French is the Android app's only language. */
module.exports = function withFrenchResources(config) {
  return withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(LOCALE_FILTER)) {
      modConfig.modResults.contents += `\n${LOCALE_FILTER}\n`;
    }
    return modConfig;
  });
};
