export interface GoogleIdentity {
  /** The `sub` claim. It identifies the account, whereas `email` can change. */
  googleUid: string;
  email: string;
  googleName: string;
}

export interface GoogleTokenVerifier {
  /** Returns null if `idToken` is invalid. Rejects if Google's signing keys are unavailable. */
  verifyIdToken: (idToken: string) => Promise<GoogleIdentity | null>;
}
