/** Calls `then` once a Back that was just refused has left no trace. A phone's leaves none. */
export const afterRefusedBack = (then: () => void): void => then();
