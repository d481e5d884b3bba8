import { SellerSchema } from '@farhop/core';
import * as v from 'valibot';

const RequiredSettingSchema = v.pipe(v.string(), v.nonEmpty());

const ProductionSettingsSchema = v.object({
  webOrigin: v.pipe(v.string(), v.url()),
  firebase: v.object({ apiKey: RequiredSettingSchema, projectId: RequiredSettingSchema }),
  seller: SellerSchema,
});
export type ProductionSettings = v.InferOutput<typeof ProductionSettingsSchema>;

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time. */
export function readProductionSettings(): ProductionSettings {
  const result = v.safeParse(ProductionSettingsSchema, {
    webOrigin: process.env.EXPO_PUBLIC_WEB_ORIGIN,
    firebase: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    seller: {
      name: process.env.EXPO_PUBLIC_SELLER_NAME,
      address: process.env.EXPO_PUBLIC_SELLER_ADDRESS,
      supportEmail: process.env.EXPO_PUBLIC_SELLER_SUPPORT_EMAIL,
      termsUrl: process.env.EXPO_PUBLIC_SELLER_TERMS_URL,
      privacyUrl: process.env.EXPO_PUBLIC_SELLER_PRIVACY_URL,
    },
  });
  if (result.success) return result.output;

  const settingPaths = result.issues.map((issue) => v.getDotPath(issue)).join(', ');
  throw new Error(`Missing or invalid build settings: ${settingPaths}. See mobile/.env.example.`);
}
