import type {
  Schema,
  SchemaDescription,
  SchemaInnerTypeDescription,
  SchemaObjectDescription,
} from 'yup';

export interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  [keyword: string]: unknown;
}

function boundsOf({ type, tests }: SchemaDescription): JsonSchema {
  const bound = (name: string) =>
    tests.find(({ params }) => params && name in params)?.params?.[name];
  if (type === 'string') return { minLength: bound('min'), maxLength: bound('max') };
  if (type === 'array') return { minItems: bound('min'), maxItems: bound('max') };
  return { minimum: bound('min') ?? bound('more'), maximum: bound('max') };
}

function contentsOf(description: SchemaDescription): JsonSchema {
  if (description.type === 'array') {
    const { innerType } = description as SchemaInnerTypeDescription;
    return { items: convert(innerType as SchemaDescription) };
  }
  if (description.type !== 'object') return {};
  const fields = Object.entries(
    (description as SchemaObjectDescription).fields as Record<string, SchemaDescription>,
  );
  return {
    properties: Object.fromEntries(fields.map(([name, field]) => [name, convert(field)])),
    required: fields.filter(([, field]) => !field.optional).map(([name]) => name),
  };
}

function convert(description: SchemaDescription): JsonSchema {
  const { nullable, oneOf, tests, meta } = description;
  const keywords = {
    type: tests.some(({ name }) => name === 'integer') ? 'integer' : description.type,
    nullable: nullable || undefined,
    enum: oneOf.length > 0 ? [...oneOf, ...(nullable ? [null] : [])] : undefined,
    ...boundsOf(description),
    ...contentsOf(description),
    ...meta,
  };
  return Object.fromEntries(Object.entries(keywords).filter(([, value]) => value !== undefined));
}

/** A yup schema as JSON Schema. Its `meta` passes through as further keywords. */
export const toJsonSchema = (schema: Schema): JsonSchema => convert(schema.describe());
