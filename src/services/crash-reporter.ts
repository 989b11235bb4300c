export interface CrashReporter {
  /** False in a build without Firebase credentials, which sends nothing. */
  isAvailable: () => boolean;
  /** False until the user opts in. The choice belongs to the device, not to a backup. */
  isCollectionEnabled: () => boolean;
  setCollectionEnabled: (isEnabled: boolean) => Promise<void>;
  /** Records the type and stack frames of a non-fatal error, if collection is on. Never throws. */
  recordError: (error: unknown) => void;
}
