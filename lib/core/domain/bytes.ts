import { utf8 } from '@scure/base';

/** Bytes that Web Crypto accepts: their buffer is not a SharedArrayBuffer. */
export type Bytes = Uint8Array<ArrayBuffer>;

export function encodeUtf8(text: string): Bytes {
  // @scure/base names its directions from the bytes' side.
  return utf8.decode(text) as Bytes;
}

export function decodeUtf8(bytes: Uint8Array): string {
  return utf8.encode(bytes);
}

export function concatenateBytes(parts: readonly Uint8Array[]): Bytes {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Big-endian. */
export function encodeUint32(value: number): Bytes {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

/** Big-endian. */
export function readUint32(bytes: Bytes, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(offset);
}

const MAX_ARGUMENT_COUNT = 8_192;

/** Uses the native `btoa`: without a JIT compiler, a JavaScript encoder delays a tap while a photo loads. */
export function encodeBase64(bytes: Bytes): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    binaryText += Reflect.apply(
      String.fromCharCode,
      null,
      bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT),
    );
  }
  return btoa(binaryText);
}
