import { Reader } from '@zip.js/zip.js/lib/zip-core-custom.js';

import { MEGABYTE } from '@/lib/constants/archive';

// Each read or write of a file is a trip to another process, and a zip makes several for each photo.
const BLOCK_BYTES = 2 * MEGABYTE;

export class ReadAheadReader extends Reader<Blob> {
  private block = { start: 0, bytes: new Uint8Array() };

  constructor(private readonly file: Blob) {
    super(file);
    this.size = file.size;
  }

  async readUint8Array(start: number, length: number): Promise<Uint8Array> {
    let { block } = this;
    if (start < block.start || start + length > block.start + block.bytes.length) {
      const slice = this.file.slice(start, start + Math.max(length, BLOCK_BYTES));
      block = this.block = { start, bytes: new Uint8Array(await slice.arrayBuffer()) };
    }
    return block.bytes.slice(start - block.start, start - block.start + length);
  }
}

export const createBlockWriter = (
  file: FileSystemWritableFileStream
): WritableStream<Uint8Array> => {
  const block = new Uint8Array(BLOCK_BYTES);
  let filled = 0;
  const flush = async (): Promise<void> => {
    await file.write(block.slice(0, filled));
    filled = 0;
  };
  return new WritableStream({
    write: async (chunk) => {
      for (let rest = chunk; rest.length > 0;) {
        const part = rest.subarray(0, BLOCK_BYTES - filled);
        block.set(part, filled);
        filled += part.length;
        rest = rest.subarray(part.length);
        if (filled === BLOCK_BYTES) await flush();
      }
    },
    close: async () => {
      await flush();
      await file.close();
    }
  });
};
