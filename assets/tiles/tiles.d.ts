declare module '*.pmtiles' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.mvt' {
  const assetModule: number;
  export default assetModule;
}
