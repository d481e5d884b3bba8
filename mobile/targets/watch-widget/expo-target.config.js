// This directory must be processed after `watch`, or the widget is embedded in the phone app.
/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'FarhopWatchWidget',
  displayName: 'Farhop',
  bundleIdentifier: '.watchkitapp.widget',
  deploymentTarget: '10.0',
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
