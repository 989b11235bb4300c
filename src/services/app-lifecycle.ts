export type Unsubscribe = () => void;

export interface AppLifecycle {
  /** Calls `listener` on each return to the foreground, but not at launch. */
  addForegroundListener: (listener: () => void) => Unsubscribe;
  /** Leaves the app for its page in the system settings. */
  openSystemSettings: () => Promise<void>;
}
