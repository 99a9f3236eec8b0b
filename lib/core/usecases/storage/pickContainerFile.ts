import { ContainerError } from '@/lib/core/crypto/containerError';
import { CONTAINER_KINDS, type ContainerKind, parseContainerHeader } from '@/lib/core/crypto/containerHeader';
import type { Bytes } from '@/lib/core/domain/bytes';
import type { AppServices } from '@/lib/core/services/appServices';

/**
 * Resolves with the bytes of the picked file, or null when the user cancels. Throws `ContainerError` for a
 * file that no passcode can open as `kind`, so that the user is not asked for one.
 */
export async function pickContainerFile(
  { fileSharing }: AppServices,
  kind: ContainerKind,
): Promise<Bytes | null> {
  const { maxByteCount } = CONTAINER_KINDS[kind];
  const result = await fileSharing.pickFile(maxByteCount);
  if (result.status === 'cancelled') return null;
  if (result.status !== 'picked')
    throw new ContainerError('tooLarge', `The file exceeds ${maxByteCount} bytes`);
  parseContainerHeader(result.bytes, kind);
  return result.bytes;
}
