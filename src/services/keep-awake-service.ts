export interface KeepAwakeService {
  /** Disables or restores the screen timeout. It does not keep the app running in the background. */
  setKeepAwake: (isActive: boolean) => Promise<void>;
}
