import * as v from 'valibot';

const DevConfigSchema = v.object({
  projectId: v.string(),
  host: v.string(),
  authPort: v.number(),
  firestorePort: v.number(),
  functionsPort: v.number(),
  webOrigin: v.string(),
});

/** The addresses of the emulators and stand-ins, which `npm run dev` passes to Expo. */
export const devConfig = v.parse(
  v.pipe(
    v.string('EXPO_PUBLIC_DEV_CONFIG is not set: start the app with `npm run dev`'),
    v.parseJson(),
    DevConfigSchema,
  ),
  process.env.EXPO_PUBLIC_DEV_CONFIG,
);
