const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const ANDROID_PACKAGE = 'com.locnall.KimGiSa';
const URL_SCHEME = 'kakaonavi-sdk';

function addPackageQuery(config) {
  const { manifest } = config.modResults;
  const [queries = {}, ...otherQueries] = manifest.queries ?? [];
  const otherPackages = (queries.package ?? []).filter(
    ({ $ }) => $['android:name'] !== ANDROID_PACKAGE,
  );
  queries.package = [...otherPackages, { $: { 'android:name': ANDROID_PACKAGE } }];
  manifest.queries = [queries, ...otherQueries];
  return config;
}

function addSchemeQuery(config) {
  const schemes = config.modResults.LSApplicationQueriesSchemes ?? [];
  config.modResults.LSApplicationQueriesSchemes = [...new Set([...schemes, URL_SCHEME])];
  return config;
}

/** Makes Kakao Navi visible to the app; both platforms hide undeclared apps. */
module.exports = function withKakaoNaviQueries(config) {
  return withInfoPlist(withAndroidManifest(config, addPackageQuery), addSchemeQuery);
};
