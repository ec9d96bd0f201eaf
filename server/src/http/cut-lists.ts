import type { JsonSchema } from './json-schema';

type Cut = (value: unknown) => void;

/** Builds what shortens each list in a reply to its declared bound, if the reply has any list. */
export function listCutter({ items, maxItems, properties = {} }: JsonSchema): Cut | undefined {
  if (items) {
    const cutItem = listCutter(items);
    return (value) => {
      const list = value as unknown[];
      list.splice(maxItems as number);
      if (cutItem) list.forEach(cutItem);
    };
  }
  const parts = Object.entries(properties).flatMap(([name, schema]) => {
    const cut = listCutter(schema);
    return cut ? { name, cut } : [];
  });
  if (parts.length === 0) return undefined;
  return (value) => {
    for (const { name, cut } of parts) {
      const part = (value as Record<string, unknown>)[name];
      if (part) cut(part);
    }
  };
}
