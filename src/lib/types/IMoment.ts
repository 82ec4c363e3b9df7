export interface IMoment {
  /** Epoch milliseconds. */
  instant: number;
  /** An IANA name, such as Asia/Seoul. */
  zone: string;
}
