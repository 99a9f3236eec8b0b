import { ContainerError } from '@/lib/core/crypto/containerError';
import { type Bytes, decodeUtf8 } from '@/lib/core/domain/bytes';

export function parseJsonChunk<Result>(chunk: Bytes, parseValue: (value: unknown) => Result): Result {
  try {
    return parseValue(JSON.parse(decodeUtf8(chunk)));
  } catch (cause) {
    throw new ContainerError('damaged', 'A chunk failed validation', { cause });
  }
}
