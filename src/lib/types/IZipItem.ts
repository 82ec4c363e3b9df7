/** A file in a zip, as the zip's own list describes it. */
export interface IZipItem {
  name: string;
  /** Unpacked. */
  bytes: number;
  isEncrypted?: boolean;
}
