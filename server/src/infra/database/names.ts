/** There are few names, and every row repeats them. */
function remembering(convert: (name: string) => string) {
  const known = new Map<string, string>();
  return (name: string): string => {
    let converted = known.get(name);
    if (converted === undefined) known.set(name, (converted = convert(name)));
    return converted;
  };
}

export const camelCase = remembering((name) =>
  name.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase()),
);

export const snakeCase = remembering((name) => name.replace(/[A-Z]/g, '_$&').toLowerCase());
