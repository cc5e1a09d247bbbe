declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}

declare module '@litertjs/core/wasm/*.js' {
  const moduleFactory: unknown;
  export default moduleFactory;
}
