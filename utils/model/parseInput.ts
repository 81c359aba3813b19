import { ValidationError, type AnyObjectSchema, type InferType, type Schema } from 'yup';
import { Refusal } from './errors';

interface FieldRule {
  name: string;
  schema: Schema;
  required: boolean;
  maxEntries: number;
}

const rulesBySchema = new WeakMap<AnyObjectSchema, FieldRule[]>();

function rulesOf(object: AnyObjectSchema): FieldRule[] {
  let rules = rulesBySchema.get(object);
  if (!rules) {
    rules = Object.entries(object.fields as Record<string, Schema>).map(([name, schema]) => {
      const { optional, type, tests } = schema.describe();
      const max = type === 'array' ? tests.find((test) => test.name === 'max')?.params?.max : undefined;
      return { name, schema, required: !optional, maxEntries: typeof max === 'number' ? max : Infinity };
    });
    rulesBySchema.set(object, rules);
  }
  return rules;
}

export const isPlainObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function parseField({ name, schema, maxEntries }: FieldRule, value: unknown): unknown {
  const label = schema.spec.label ?? name;
  // yup would check every entry before it looks at the length.
  if (Array.isArray(value) && value.length > maxEntries) {
    throw new Refusal('invalid', `${label} can have at most ${maxEntries} entries`, name);
  }
  try {
    if (schema.type === 'object' && isPlainObject(value)) return parseInput(schema as AnyObjectSchema, value);
    return schema.validateSync(value, { disableStackTrace: true });
  } catch (error) {
    const explained = ValidationError.isError(error) || error instanceof Refusal;
    throw new Refusal('invalid', explained ? error.message : `${label} is not valid`, name);
  }
}

function parseWith(
  schema: AnyObjectSchema,
  input: unknown,
  parse: typeof parseField,
): Record<string, unknown> {
  if (!isPlainObject(input)) throw new Refusal('invalid', 'The request must hold a JSON object');
  const parsed: Record<string, unknown> = {};
  for (const rule of rulesOf(schema)) {
    const value = input[rule.name];
    if (value !== undefined || rule.required) parsed[rule.name] = parse(rule, value);
  }
  return parsed;
}

/**
 * The fields of `input` that `schema` names, checked and tidied. Absent fields stay absent, so the same
 * function serves creating and changing. Throws a Refusal that names the first bad field.
 */
export const parseInput = <S extends AnyObjectSchema>(schema: S, input: unknown): InferType<S> =>
  parseWith(schema, input, parseField);

const isSameValue = (a: unknown, b: unknown): boolean =>
  a === b ||
  (Array.isArray(a) && Array.isArray(b) && a.length === b.length && a.every((entry, at) => entry === b[at]));

/** `parseInput` for the rows of one request. Most fields repeat the row before, and are then not checked again. */
export function rowParser<S extends AnyObjectSchema>(schema: S): (row: unknown) => InferType<S> {
  const latest = new Map<FieldRule, { value: unknown; parsed: unknown }>();
  function parseUnlessRepeated(rule: FieldRule, value: unknown): unknown {
    const before = latest.get(rule);
    if (before && isSameValue(before.value, value)) return before.parsed;
    const parsed = parseField(rule, value);
    latest.set(rule, { value, parsed });
    return parsed;
  }
  return (row) => parseWith(schema, row, parseUnlessRepeated);
}
