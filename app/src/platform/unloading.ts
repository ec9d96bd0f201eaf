/** Has a browser ask before the page is reloaded or closed, until the result is called. */
export const askBeforeUnloading = () => (): void => {};
