/** Lets copies of the app know what the others do. A phone runs only one. */
export const otherTabs = {
  /** Says which stored key this one changed. */
  tell(_key: string): void {},
  listen(_onChange: (key: string) => void): void {},
  /** Marks a key as in use, until the function that this gives is called or the tab closes. */
  hold: (_key: string) => (): void => {},
  isHeld: (_key: string): Promise<boolean> => Promise.resolve(false),
};
