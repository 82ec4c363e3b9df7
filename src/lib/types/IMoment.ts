export interface IMoment {
  /** Epoch milliseconds. */
  instant: number;
  /** An IANA name, such as Asia/Seoul, or one that begins with `ENGINE_ZONE`. */
  zone: string;
}
