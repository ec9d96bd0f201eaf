type Texts = Pick<Storage, 'getItem' | 'setItem'>;

/** A browser that blocks site data throws at the mere name. Values then last as long as the page. */
export function browserStorage(name: 'localStorage' | 'sessionStorage'): Texts {
  try {
    return window[name];
  } catch {
    const values = new Map<string, string>();
    return {
      getItem: (key) => values.get(key) ?? null,
      setItem: (key, value) => void values.set(key, value),
    };
  }
}
