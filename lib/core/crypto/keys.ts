import { hex } from '@scure/base';

import type { WebCrypto } from '@/lib/core/services/webCrypto';

const KEY_BYTE_COUNT = 32;

export function generateHexKey(crypto: WebCrypto): string {
  return hex.encode(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
}
