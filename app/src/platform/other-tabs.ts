/** Lets copies of the app know what the others do. A phone runs only one. */
export const otherTabs = {
  /** Says which stored key this one changed. */
  tell(_key: string): void {},
  listen(_onChange: (key: string) => void): void {},
};
