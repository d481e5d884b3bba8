import unknownFlagImage from '../../../assets/flags/xx.png';
import { FLAG_IMAGES } from './flagImages.generated';

export function getFlagImage(countryCode: string): number {
  return FLAG_IMAGES[countryCode] ?? unknownFlagImage;
}
