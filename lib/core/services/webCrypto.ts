export type WebCrypto = Pick<Crypto, 'getRandomValues' | 'randomUUID' | 'subtle'>;
