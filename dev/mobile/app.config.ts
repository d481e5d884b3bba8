// Lets this file import TypeScript.
import 'tsx/cjs';

import { createAppConfig } from '@farhop/mobile/config/createAppConfig';

// Its own identifiers let a development build sit beside the released app on one phone.
const config = createAppConfig({
  webOrigin: 'https://farhop.example',
  iosBundleId: process.env.IOS_BUNDLE_ID ?? 'example.farhop.dev',
  androidPackage: process.env.ANDROID_PACKAGE ?? 'example.farhop.dev',
  appleTeamId: process.env.APPLE_TEAM_ID,
});

export default { ...config, web: { favicon: config.icon } };
