/** One area's words. Turkish must have exactly the keys that English has. */
export const texts = <English>(en: English, tr: NoInfer<English>) => ({ en, tr });
