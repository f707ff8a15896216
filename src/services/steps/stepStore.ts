export type StepStoreAvailability = 'available' | 'notInstalled' | 'unsupported';

/** Read-only access to the step counts in the phone's health store. */
export interface StepStore {
  name: 'appleHealth' | 'healthConnect';
  getAvailability(): Promise<StepStoreAvailability>;
  /** Shows the system prompt, unless the user has answered it already. */
  requestAccess(): Promise<void>;
  /**
   * Returns the total, without manual entries, for the local day that begins at each of `dayStarts` (oldest first).
   * Returns null if access is denied, and rejects if the store cannot be read at present.
   */
  readDailySteps(dayStarts: Date[]): Promise<number[] | null>;
  /** Opens the page where the user grants access, or installs the store if it is `notInstalled`. */
  openSettings(): Promise<void>;
}
