/** What outlasts a reload of one browser tab, and goes with the tab. A phone has no reload. */
export const tabMemory = {
  get: (_key: string): object | null => null,
  set(_key: string, _value: object): void {},
};
