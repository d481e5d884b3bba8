declare module '*.png' {
  /** Metro replaces an imported image with its id in the asset registry. */
  const assetId: number;
  export default assetId;
}
