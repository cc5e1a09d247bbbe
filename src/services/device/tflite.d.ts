declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}
