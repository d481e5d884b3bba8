declare module '*.ttf' {
  /** Metro replaces an imported font with its id in the asset registry. */
  const assetId: number;
  export default assetId;
}
