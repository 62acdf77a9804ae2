const createAppConfig = require('@serambi/mobile/app.config');

/** The phone app's configuration, with the browser preview added. */
module.exports = (context) => {
  const config = createAppConfig(context);
  return {
    ...config,
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single', favicon: '../../apps/mobile/assets/favicon.png' },
    // Without APPLE_TEAM_ID the iOS widget cannot be signed, and its plugin warns on every start.
    plugins: config.plugins.filter(
      ([name]) => name !== '@bacons/apple-targets' || config.ios.appleTeamId,
    ),
  };
};
