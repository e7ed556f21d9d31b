declare module '*.bin' {
  /** What Metro gives for an asset: a number on phones and an address on the web. */
  const asset: number | string;
  export default asset;
}
