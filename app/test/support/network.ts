/** The phone's connection to the real server. */
export const network = {
  delay: 0,
  reset() {
    network.delay = 0;
  },
  async fetch(url, options) {
    await new Promise((resolve) => setTimeout(resolve, network.delay));
    return globalThis.nodeGlobals.fetch(url, options);
  },
};
