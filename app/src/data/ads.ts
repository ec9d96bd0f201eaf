import type { AdSource } from '../ports';

export const backendAdSource: AdSource = { load: () => Promise.resolve([]) };
