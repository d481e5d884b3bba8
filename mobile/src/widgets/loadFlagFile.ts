import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { getFlagImage } from '../components/artwork/getFlagImage';

export async function loadFlagFile(countryCode: string): Promise<File> {
  // In an Android release an image is a drawable resource. Only `fromURI` copies that to a file.
  const asset = Asset.fromURI(Asset.fromModule(getFlagImage(countryCode)).uri);
  const { localUri } = await asset.downloadAsync();
  if (localUri === null)
    throw new Error(`The flag of countryCode ${countryCode} has no local file`);
  return new File(localUri);
}
