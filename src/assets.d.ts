/** Metro turns an imported asset into a module id on phones, and into a URL in the browser. */
declare module '*.otf' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const url: string;
  export default url;
}
