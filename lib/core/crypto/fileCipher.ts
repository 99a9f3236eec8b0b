import { hex } from '@scure/base';

import { type Bytes, concatenateBytes, encodeUtf8 } from '@/lib/core/domain/bytes';
import type { WebCrypto } from '@/lib/core/services/webCrypto';

const NONCE_BYTE_COUNT = 12;
const KEY_DERIVATION_INFO = 'dosewren/file-key/1';

/** AES-256-GCM for the files in `FileStore`. `fileName` is authenticated, so two files cannot be swapped. */
interface FileCipher {
  encryptFile: (fileName: string, plaintext: Bytes) => Promise<Bytes>;
  decryptFile: (fileName: string, fileBytes: Bytes) => Promise<Bytes>;
}

/** The file key is derived from the database key, so that the key store holds one secret that can be lost. */
export async function createFileCipher(crypto: WebCrypto, databaseHexKey: string): Promise<FileCipher> {
  const { subtle } = crypto;
  const key = await subtle.deriveKey(
    { name: 'HKDF', hash: 'SHA-256', salt: new Uint8Array(32), info: encodeUtf8(KEY_DERIVATION_INFO) },
    await subtle.importKey('raw', hex.decode(databaseHexKey) as Bytes, 'HKDF', false, ['deriveKey']),
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
  const createParameters = (fileName: string, iv: Bytes): AesGcmParams => ({
    name: 'AES-GCM',
    iv,
    additionalData: encodeUtf8(fileName),
  });

  return {
    async encryptFile(fileName, plaintext) {
      const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
      const ciphertext = await subtle.encrypt(createParameters(fileName, nonce), key, plaintext);
      return concatenateBytes([nonce, new Uint8Array(ciphertext)]);
    },
    async decryptFile(fileName, fileBytes) {
      const parameters = createParameters(fileName, fileBytes.slice(0, NONCE_BYTE_COUNT));
      return new Uint8Array(await subtle.decrypt(parameters, key, fileBytes.subarray(NONCE_BYTE_COUNT)));
    },
  };
}
