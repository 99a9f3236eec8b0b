/** Node's Web Crypto with a thousandth of the PBKDF2 iterations, for tests that derive many keys. */
export const fastCrypto = {
  getRandomValues: (array) => crypto.getRandomValues(array),
  randomUUID: () => crypto.randomUUID(),
  subtle: {
    importKey: crypto.subtle.importKey.bind(crypto.subtle),
    encrypt: crypto.subtle.encrypt.bind(crypto.subtle),
    decrypt: crypto.subtle.decrypt.bind(crypto.subtle),
    deriveKey: (algorithm, ...otherArguments) =>
      crypto.subtle.deriveKey(
        algorithm.name === 'PBKDF2'
          ? { ...algorithm, iterations: Math.ceil(algorithm.iterations / 1000) }
          : algorithm,
        ...otherArguments,
      ),
  },
};
