import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Urbanist_600SemiBold } from '@expo-google-fonts/urbanist/600SemiBold';
import { Urbanist_700Bold } from '@expo-google-fonts/urbanist/700Bold';
import NotoSansArabic_Regular from '@farhop/core/fonts/NotoSansArabic-Regular.ttf';
import NotoSansArabic_SemiBold from '@farhop/core/fonts/NotoSansArabic-SemiBold.ttf';
import NotoSansDevanagari_Regular from '@farhop/core/fonts/NotoSansDevanagari-Regular.ttf';
import NotoSansDevanagari_SemiBold from '@farhop/core/fonts/NotoSansDevanagari-SemiBold.ttf';
import NotoSansHebrew_Regular from '@farhop/core/fonts/NotoSansHebrew-Regular.ttf';
import NotoSansHebrew_SemiBold from '@farhop/core/fonts/NotoSansHebrew-SemiBold.ttf';
import NotoSansJP_Regular from '@farhop/core/fonts/NotoSansJP-Regular.ttf';
import NotoSansJP_SemiBold from '@farhop/core/fonts/NotoSansJP-SemiBold.ttf';
import NotoSansKR_Regular from '@farhop/core/fonts/NotoSansKR-Regular.ttf';
import NotoSansKR_SemiBold from '@farhop/core/fonts/NotoSansKR-SemiBold.ttf';
import NotoSansSC_Regular from '@farhop/core/fonts/NotoSansSC-Regular.ttf';
import NotoSansSC_SemiBold from '@farhop/core/fonts/NotoSansSC-SemiBold.ttf';
import NotoSansTC_Regular from '@farhop/core/fonts/NotoSansTC-Regular.ttf';
import NotoSansTC_SemiBold from '@farhop/core/fonts/NotoSansTC-SemiBold.ttf';
import NotoSansThai_Regular from '@farhop/core/fonts/NotoSansThai-Regular.ttf';
import NotoSansThai_SemiBold from '@farhop/core/fonts/NotoSansThai-SemiBold.ttf';

import type { FontFamily } from './fontSets';

/** Asset ids. A file is read only when `loadFonts` asks for it. */
export const fontFiles: Record<FontFamily, number> = {
  Inter_400Regular,
  Inter_600SemiBold,
  Urbanist_600SemiBold,
  Urbanist_700Bold,
  NotoSansArabic_Regular,
  NotoSansArabic_SemiBold,
  NotoSansDevanagari_Regular,
  NotoSansDevanagari_SemiBold,
  NotoSansHebrew_Regular,
  NotoSansHebrew_SemiBold,
  NotoSansJP_Regular,
  NotoSansJP_SemiBold,
  NotoSansKR_Regular,
  NotoSansKR_SemiBold,
  NotoSansSC_Regular,
  NotoSansSC_SemiBold,
  NotoSansTC_Regular,
  NotoSansTC_SemiBold,
  NotoSansThai_Regular,
  NotoSansThai_SemiBold,
};
