import {Buffer} from 'buffer';

/** Reads little-endian values in sequence. Throws a RangeError past the end. */
export class ByteReader {
  private readonly bytes: Uint8Array;
  private readonly view: DataView;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  readUint8(): number {
    return this.view.getUint8(this.consumeBytes(1));
  }

  readUint32(): number {
    return this.view.getUint32(this.consumeBytes(4), true);
  }

  readFloat64(): number {
    return this.view.getFloat64(this.consumeBytes(8), true);
  }

  /** Reads a u32 byte length, then UTF-8. */
  readString(): string {
    const start = this.consumeBytes(this.readUint32());
    const utf8 = this.bytes.subarray(start, this.offset);
    return Buffer.from(utf8).toString('utf8');
  }

  /** Reads a u32 count, then each item. */
  readList<Item>(readItem: () => Item): Item[] {
    const itemCount = this.readUint32();
    const items: Item[] = [];
    while (items.length < itemCount) {
      items.push(readItem());
    }
    return items;
  }

  /** Returns the offset of the next `length` bytes and moves past them. */
  private consumeBytes(length: number): number {
    const start = this.offset;
    if (start + length > this.bytes.length) {
      throw new RangeError(
        `Cannot read ${length} bytes at offset ${start} of a ${this.bytes.length}-byte buffer`,
      );
    }
    this.offset += length;
    return start;
  }
}
