declare module '*.pmtiles' {
  const assetId: number;
  export default assetId;
}

declare module '*.pbf' {
  const assetId: number;
  export default assetId;
}
