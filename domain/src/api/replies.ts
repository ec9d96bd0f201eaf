import * as yup from 'yup';

/** Parts of replies. They are never run: they give the types, the serializers and OpenAPI. */
export const reply = {
  id: yup.string().meta({ format: 'uuid' }).defined(),
  timestamp: yup.string().meta({ format: 'date-time' }).defined(),
  text: yup.string().defined(),
  number: yup.number().defined(),
  count: yup.number().integer().defined(),
  flag: yup.boolean().defined(),
  oneOf: <const Value extends string>(values: readonly Value[]) =>
    yup.string().oneOf(values).defined(),
  object: <Shape extends yup.ObjectShape>(shape: Shape) => yup.object(shape).defined(),
  /** The server sends the first `most` items and drops the rest. */
  list: <Item>(item: yup.ISchema<Item>, most: number) => yup.array(item).max(most).defined(),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item>(item: yup.ISchema<Item>, most: number) =>
  reply.object({ items: reply.list(item, most), nextCursor: reply.text.nullable() });
