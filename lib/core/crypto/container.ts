/**
 * The passcode-encrypted file that holds a backup or a share package; see docs/file-formats.md. Its content is
 * a sequence of chunks, so that a large file is processed in steps. Each nonce contains the frame's index and
 * marks the last frame, so no frame can be reordered, removed or appended unnoticed.
 */
import { type Bytes, concatenateBytes, encodeUint32, encodeUtf8, readUint32 } from '@/lib/core/domain/bytes';
import type { WebCrypto } from '@/lib/core/services/webCrypto';

import { ContainerError } from './containerError';
import {
  assertContainerSize,
  type ContainerHeader,
  type ContainerKind,
  generateContainerHeader,
  parseContainerHeader,
} from './containerHeader';
import { normalizePasscode } from './passcode';

export const CONTAINER_MIME_TYPE = 'application/octet-stream';

const LENGTH_BYTE_COUNT = 4;
/** The plaintext of frame 0. It is short, so a failure there almost always means a wrong passcode. */
const PASSCODE_CHECK = Uint8Array.of(0);

interface ContainerOptions {
  kind: ContainerKind;
  /** A passcode or passphrase as the user typed it. */
  passcode: string;
}

async function deriveKey(
  { subtle }: WebCrypto,
  { salt, iterationCount }: ContainerHeader,
  passcode: string,
): Promise<CryptoKey> {
  const passcodeBytes = encodeUtf8(normalizePasscode(passcode));
  return subtle.deriveKey(
    { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: iterationCount },
    await subtle.importKey('raw', passcodeBytes, 'PBKDF2', false, ['deriveKey']),
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
}

function createFrameParameters(
  header: ContainerHeader,
  frameIndex: number,
  frameCount: number,
): AesGcmParams {
  const lastFrameFlag = Uint8Array.of(frameIndex === frameCount - 1 ? 1 : 0);
  return {
    name: 'AES-GCM',
    iv: concatenateBytes([header.noncePrefix, encodeUint32(frameIndex), lastFrameFlag]),
    additionalData: header.bytes,
  };
}

function splitFrames(bodyBytes: Bytes): Bytes[] {
  const frames: Bytes[] = [];
  let offset = 0;
  do {
    const frameOffset = offset + LENGTH_BYTE_COUNT;
    const frameLength = frameOffset <= bodyBytes.length ? readUint32(bodyBytes, offset) : 0;
    offset = frameOffset + frameLength;
    if (frameLength === 0 || offset > bodyBytes.length) {
      throw new ContainerError('damaged', `Frame ${frames.length} is truncated`);
    }
    frames.push(bodyBytes.subarray(frameOffset, offset));
  } while (offset < bodyBytes.length);
  return frames;
}

/** Throws `ContainerError` when the result would be too large to open again. */
export async function encryptContainer(
  crypto: WebCrypto,
  chunks: readonly Bytes[],
  { kind, passcode }: ContainerOptions,
): Promise<Bytes> {
  const header = generateContainerHeader(crypto, kind);
  const key = await deriveKey(crypto, header, passcode);
  const plaintexts = [PASSCODE_CHECK, ...chunks];
  const parts = [header.bytes];
  for (const [frameIndex, plaintext] of plaintexts.entries()) {
    const parameters = createFrameParameters(header, frameIndex, plaintexts.length);
    const frame = new Uint8Array(await crypto.subtle.encrypt(parameters, key, plaintext));
    parts.push(encodeUint32(frame.length), frame);
  }
  const fileBytes = concatenateBytes(parts);
  assertContainerSize(fileBytes.length, kind);
  return fileBytes;
}

/** Returns the chunks only when the whole file is authentic. Throws `ContainerError`. */
export async function decryptContainer(
  crypto: WebCrypto,
  fileBytes: Bytes,
  { kind, passcode }: ContainerOptions,
): Promise<Bytes[]> {
  const header = parseContainerHeader(fileBytes, kind);
  const frames = splitFrames(fileBytes.subarray(header.bytes.length));
  const key = await deriveKey(crypto, header, passcode);
  const plaintexts: Bytes[] = [];
  for (const [frameIndex, frame] of frames.entries()) {
    const parameters = createFrameParameters(header, frameIndex, frames.length);
    try {
      plaintexts.push(new Uint8Array(await crypto.subtle.decrypt(parameters, key, frame)));
    } catch (cause) {
      const code = frameIndex === 0 && frames.length > 1 ? 'wrongPasscode' : 'damaged';
      throw new ContainerError(code, `Frame ${frameIndex} failed authentication`, { cause });
    }
  }
  return plaintexts.slice(1);
}
