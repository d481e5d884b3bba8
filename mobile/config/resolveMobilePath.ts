import path from 'node:path';

/** Absolute, so that another Expo project can reuse the config from its own directory. */
export function resolveMobilePath(relativePath: string): string {
  return path.join(__dirname, '..', relativePath);
}
