/** Metro bundles a WebAssembly file as an asset, which `Asset.fromModule` resolves. */
declare module "*.wasm" {
  const asset: number | string;
  export default asset;
}
