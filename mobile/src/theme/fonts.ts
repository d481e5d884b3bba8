import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Urbanist_600SemiBold } from '@expo-google-fonts/urbanist/600SemiBold';
import { Urbanist_700Bold } from '@expo-google-fonts/urbanist/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

import type { FontRole } from './typography';

export const fontFamilies: Record<FontRole, string> = {
  bold: 'Urbanist_700Bold',
  semiBold: 'Urbanist_600SemiBold',
  body: 'Inter_400Regular',
};

export async function loadFonts(): Promise<void> {
  await Promise.all([
    loadAsync({ Urbanist_700Bold, Urbanist_600SemiBold, Inter_400Regular }),
    Ionicons.loadFont(),
  ]);
}
