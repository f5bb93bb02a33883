/** `inactive` is iOS only: the app switcher, a system prompt or an incoming call is in front. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns the function that removes `listener`. */
  onChange(listener: (state: LifecycleState) => void): () => void;
  /** Leaves for the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
