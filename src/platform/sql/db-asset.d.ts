declare module '*.db' {
  /** Metro's reference to a bundled file, for `Asset.fromModule`. */
  const asset: number | string;
  export default asset;
}
