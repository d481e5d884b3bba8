/** 32 random bytes in base64url have 43 characters. */
const ORDER_LINK_PATTERN = /\/esim\/?(?:\?[^#\s]*)?(?:#|%23)([\w-]{43})(?![\w-])/;

/** The token is in the fragment, because request URLs reach the platform's logs. */
export function buildOrderLink(webOrigin: string, accessToken: string): string {
  return `${webOrigin}/esim#${accessToken}`;
}

/** Finds the access token of an `https://` or `farhop://` order link anywhere in `text`. */
export function findAccessToken(text: string): string | null {
  return ORDER_LINK_PATTERN.exec(text)?.[1] ?? null;
}
