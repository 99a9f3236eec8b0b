type ContainerErrorCode =
  /** The file does not start with the container signature. */
  | 'unknownFormat'
  /** A backup where a share package is expected, or the reverse. */
  | 'wrongKind'
  | 'newerVersion'
  | 'tooLarge'
  /** Damage to the salt, the nonce prefix or the passcode check cannot be told apart from this. */
  | 'wrongPasscode'
  | 'damaged';

/** A backup or share package cannot be opened. */
export class ContainerError extends Error {
  override readonly name = 'ContainerError';
  readonly code: ContainerErrorCode;

  constructor(code: ContainerErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
