/** Whether the reader has asked for a third party's streets. A phone's own map has streets already. */
export const useStreetsWanted = (): boolean => false;

export function setStreetsWanted(_wanted: boolean): void {}
