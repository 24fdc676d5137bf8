import {Buffer} from 'buffer';

const INITIAL_CAPACITY_BYTES = 1024;

/** Appends little-endian values to a buffer that grows as needed. */
export class ByteWriter {
  private bytes = new Uint8Array(INITIAL_CAPACITY_BYTES);
  private view = new DataView(this.bytes.buffer);
  private byteCount = 0;

  writeUint8(value: number): void {
    const offset = this.reserveBytes(1);
    this.view.setUint8(offset, value);
  }

  writeUint32(value: number): void {
    const offset = this.reserveBytes(4);
    this.view.setUint32(offset, value, true);
  }

  writeFloat64(value: number): void {
    const offset = this.reserveBytes(8);
    this.view.setFloat64(offset, value, true);
  }

  /** Writes a u32 byte length, then UTF-8. */
  writeString(text: string): void {
    const bytes = Buffer.from(text, 'utf8');
    this.writeUint32(bytes.length);
    const offset = this.reserveBytes(bytes.length);
    this.bytes.set(bytes, offset);
  }

  /** Writes a u32 count, then each item. */
  writeList<Item>(
    items: readonly Item[],
    writeItem: (item: Item) => void,
  ): void {
    this.writeUint32(items.length);
    items.forEach(item => writeItem(item));
  }

  toArrayBuffer(): ArrayBuffer {
    return this.bytes.slice(0, this.byteCount).buffer;
  }

  /** Returns the offset of `length` new bytes. May replace `bytes` and `view`. */
  private reserveBytes(length: number): number {
    const offset = this.byteCount;
    this.byteCount += length;
    if (this.byteCount > this.bytes.length) {
      const grownBytes = new Uint8Array(this.byteCount * 2);
      grownBytes.set(this.bytes);
      this.bytes = grownBytes;
      this.view = new DataView(grownBytes.buffer);
    }
    return offset;
  }
}
