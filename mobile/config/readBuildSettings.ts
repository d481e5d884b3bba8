import * as v from 'valibot';

export type BuildSettings = {
  webOrigin: string;
  iosBundleId: string;
  androidPackage: string;
  /** Needed only to sign an iOS build. */
  appleTeamId?: string;
  /** The stores refuse an upload that repeats an earlier one's number. Expo's default is 1. */
  buildNumber?: number;
};

const APP_ID_PATTERN = /^[a-z][\w-]*(\.[a-z][\w-]*)+$/i;

/** The Wear OS app adds 1,000,000 to the number, which must not collide with a phone build's. */
const BUILD_NUMBER_PATTERN = /^([1-9]\d{0,5})?$/;

const AppIdSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(APP_ID_PATTERN, 'must be a reverse domain name'),
);

const EnvironmentSchema = v.object(
  {
    EXPO_PUBLIC_WEB_ORIGIN: v.pipe(v.string(), v.trim(), v.url('must be a URL')),
    IOS_BUNDLE_ID: AppIdSchema,
    ANDROID_PACKAGE: AppIdSchema,
    APPLE_TEAM_ID: v.optional(v.pipe(v.string(), v.trim())),
    BUILD_NUMBER: v.optional(
      v.pipe(
        v.string(),
        v.trim(),
        v.regex(BUILD_NUMBER_PATTERN, 'must be an integer from 1 to 999999'),
      ),
    ),
  },
  'is not set',
);

export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const result = v.safeParse(EnvironmentSchema, environment);
  if (!result.success) {
    const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
    throw new Error(`Invalid build settings (see mobile/.env.example): ${problems.join('; ')}`);
  }
  return {
    webOrigin: result.output.EXPO_PUBLIC_WEB_ORIGIN,
    iosBundleId: result.output.IOS_BUNDLE_ID,
    androidPackage: result.output.ANDROID_PACKAGE,
    appleTeamId: result.output.APPLE_TEAM_ID || undefined,
    buildNumber: Number(result.output.BUILD_NUMBER) || undefined,
  };
}
