/** Makes something once for each of a few texts, and keeps it for good. */
export function remembering<Made>(make: (text: string) => Made) {
  const known = new Map<string, Made>();
  return (text: string): Made => {
    let made = known.get(text);
    if (made === undefined) known.set(text, (made = make(text)));
    return made;
  };
}
