export type ActivationCode = {
  smdpAddress: string;
  matchingId: string;
  isConfirmationCodeRequired: boolean;
};

const HOST_PATTERN = /^[a-z0-9-]+(\.[a-z0-9-]+)+(:\d+)?$/i;
const MATCHING_ID_PATTERN = /^[a-z0-9-]*$/i;

const INSTALL_HOSTS = { ios: 'esimsetup.apple.com', android: 'esimsetup.android.com' };

/**
 * Parses `LPA:1$<SM-DP+ address>$<matching id>[$<OID>[$1]]` (GSMA SGP.22).
 * The error messages omit `qrPayload`, because it is a secret.
 */
export function parseActivationCode(qrPayload: string): ActivationCode {
  const [format, smdpAddress, matchingId, , confirmationFlag] = qrPayload.trim().split('$');
  if (format?.toUpperCase() !== 'LPA:1') {
    throw new Error('qrPayload must start with "LPA:1$"');
  }
  if (smdpAddress === undefined || !HOST_PATTERN.test(smdpAddress)) {
    throw new Error('qrPayload field 2 must be the host name of an SM-DP+ server');
  }
  if (matchingId === undefined || !MATCHING_ID_PATTERN.test(matchingId)) {
    throw new Error('qrPayload field 3 must be a matching id of letters, digits and hyphens');
  }
  return { smdpAddress, matchingId, isConfirmationCodeRequired: confirmationFlag === '1' };
}

/** The universal link that opens the operating system's eSIM installer. */
export function buildInstallUrl(platform: 'ios' | 'android', qrPayload: string): string {
  // The published examples leave `:` and `$` unescaped.
  const cardData = qrPayload.trim().replace(/[^:$]+/g, encodeURIComponent);
  return `https://${INSTALL_HOSTS[platform]}/esim_qrcode_provisioning?carddata=${cardData}`;
}
