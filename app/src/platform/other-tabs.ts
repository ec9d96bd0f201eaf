/** Lets copies of the app tell each other which stored key they changed. A phone runs only one. */
export const otherTabs = {
  tell(_key: string): void {},
  listen(_onChange: (key: string) => void): void {},
};
