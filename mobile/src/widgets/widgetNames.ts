/** The app config declares the native widgets under these names. */
export const IOS_WIDGET_NAME = 'EsimWidget';
export const ANDROID_WIDGET_NAMES = { small: 'EsimSmall', medium: 'EsimMedium' };
