import { type Bytes, concatenateBytes, encodeUint32, encodeUtf8, readUint32 } from '@/lib/core/domain/bytes';
import type { WebCrypto } from '@/lib/core/services/webCrypto';

import { ContainerError } from './containerError';

export const CONTAINER_KINDS = {
  backup: { id: 1, maxByteCount: 200_000_000 },
  sharePackage: { id: 2, maxByteCount: 20_000_000 },
} as const;
export type ContainerKind = keyof typeof CONTAINER_KINDS;

const SIGNATURE = encodeUtf8('DOSEWREN');
const CONTAINER_VERSION = 1;
const MIN_ITERATION_COUNT = 600_000;
/** Bounds the time for which a crafted file can occupy the phone. */
const MAX_ITERATION_COUNT = 5_000_000;
const OFFSETS = { version: 8, kind: 9, iterationCount: 10, salt: 14, noncePrefix: 30, end: 37 };

export interface ContainerHeader {
  bytes: Bytes;
  iterationCount: number;
  salt: Bytes;
  noncePrefix: Bytes;
}

export function assertContainerSize(byteCount: number, kind: ContainerKind): void {
  const { maxByteCount } = CONTAINER_KINDS[kind];
  if (byteCount > maxByteCount) {
    throw new ContainerError('tooLarge', `byteCount must be at most ${maxByteCount}, received ${byteCount}`);
  }
}

/** Runs every check that needs no passcode. Throws `ContainerError`. */
export function parseContainerHeader(fileBytes: Bytes, expectedKind: ContainerKind): ContainerHeader {
  assertContainerSize(fileBytes.length, expectedKind);
  if (!SIGNATURE.every((byte, index) => fileBytes[index] === byte)) {
    throw new ContainerError('unknownFormat', 'The file does not start with the container signature');
  }
  if (fileBytes.length < OFFSETS.end) throw new ContainerError('damaged', 'The header is truncated');

  const version = fileBytes[OFFSETS.version];
  if (version !== CONTAINER_VERSION) {
    const code = version === 0 ? 'damaged' : 'newerVersion';
    throw new ContainerError(code, `version must be ${CONTAINER_VERSION}, found ${version}`);
  }
  const kindId = fileBytes[OFFSETS.kind];
  if (kindId !== CONTAINER_KINDS[expectedKind].id) {
    const code = Object.values(CONTAINER_KINDS).some(({ id }) => id === kindId) ? 'wrongKind' : 'damaged';
    throw new ContainerError(code, `kind must be ${expectedKind}, found id ${kindId}`);
  }
  const iterationCount = readUint32(fileBytes, OFFSETS.iterationCount);
  if (iterationCount < MIN_ITERATION_COUNT || iterationCount > MAX_ITERATION_COUNT) {
    throw new ContainerError(
      'damaged',
      `iterationCount must be from ${MIN_ITERATION_COUNT} to ${MAX_ITERATION_COUNT}, found ${iterationCount}`,
    );
  }

  return {
    bytes: fileBytes.slice(0, OFFSETS.end),
    iterationCount,
    salt: fileBytes.slice(OFFSETS.salt, OFFSETS.noncePrefix),
    noncePrefix: fileBytes.slice(OFFSETS.noncePrefix, OFFSETS.end),
  };
}

export function generateContainerHeader(crypto: WebCrypto, kind: ContainerKind): ContainerHeader {
  const bytes = concatenateBytes([
    SIGNATURE,
    Uint8Array.of(CONTAINER_VERSION, CONTAINER_KINDS[kind].id),
    encodeUint32(MIN_ITERATION_COUNT),
    crypto.getRandomValues(new Uint8Array(OFFSETS.end - OFFSETS.salt)),
  ]);
  return parseContainerHeader(bytes, kind);
}
