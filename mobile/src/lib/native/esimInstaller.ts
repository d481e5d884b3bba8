import { buildInstallUrl } from '@farhop/core';
import { modelId } from 'expo-device';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { getDeviceModule } from '../../../modules/farhop-device';
import type { EsimInstaller, EsimSupport } from '../services';

/** `iPhone11,*` are the XS and XR. */
const FIRST_ESIM_IPHONE_GENERATION = 11;
/** Most iPhones sold here have two SIM slots and no eSIM, under the same model identifiers. */
const DUAL_SIM_REGION_CODES = ['CN', 'HK', 'MO'];
const MIN_INSTALL_LINK_ANDROID_API_LEVEL = 29;

function getIphoneSupport(): EsimSupport {
  const generation = /^iPhone(\d+),/.exec(String(modelId))?.[1];
  if (generation === undefined) return 'unknown';
  if (Number(generation) < FIRST_ESIM_IPHONE_GENERATION) return 'unsupported';
  return DUAL_SIM_REGION_CODES.includes(getLocales()[0].regionCode ?? '') ? 'unknown' : 'supported';
}

async function getSupport(): Promise<EsimSupport> {
  if (Platform.OS === 'ios') return getIphoneSupport();
  return (await getDeviceModule().isEuiccEnabled()) ? 'supported' : 'unsupported';
}

/** The install link needs iOS 17.4 or Android 10. */
function hasInstallLink(): boolean {
  if (Platform.OS !== 'ios') return Number(Platform.Version) >= MIN_INSTALL_LINK_ANDROID_API_LEVEL;
  const [major = 0, minor = 0] = Platform.Version.split('.').map(Number);
  return major > 17 || (major === 17 && minor >= 4);
}

async function install(qrPayload: string): Promise<void> {
  if (!hasInstallLink()) {
    throw new Error(`${Platform.OS} version ${Platform.Version} has no eSIM install link`);
  }
  try {
    await openURL(buildInstallUrl(Platform.OS === 'ios' ? 'ios' : 'android', qrPayload));
  } catch {
    // The original error quotes the URL, which contains the activation code.
    throw new Error('The operating system could not open the eSIM install link');
  }
}

export const esimInstaller: EsimInstaller = { getSupport, install };
