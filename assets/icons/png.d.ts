declare module '*.png' {
  /** Metro's reference to the bundled file. */
  const assetId: number;
  export default assetId;
}
