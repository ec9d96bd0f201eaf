/** Makes something once for each owner, and keeps it as long as the owner lives. */
export function oncePer<Owner extends object, Made>(make: (owner: Owner) => Made) {
  const made = new WeakMap<Owner, Made>();
  return (owner: Owner): Made => {
    if (!made.has(owner)) made.set(owner, make(owner));
    return made.get(owner) as Made;
  };
}

/** Makes something once for each of a few texts, and keeps it for good. */
export function remembering<Made>(make: (text: string) => Made) {
  const known = new Map<string, Made>();
  return (text: string): Made => {
    let made = known.get(text);
    if (made === undefined) known.set(text, (made = make(text)));
    return made;
  };
}
