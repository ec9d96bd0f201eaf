/** Makes something once for each owner, and keeps it as long as the owner lives. */
export function oncePer<Owner extends object, Made>(make: (owner: Owner) => Made) {
  const made = new WeakMap<Owner, Made>();
  return (owner: Owner): Made => {
    if (!made.has(owner)) made.set(owner, make(owner));
    return made.get(owner) as Made;
  };
}
