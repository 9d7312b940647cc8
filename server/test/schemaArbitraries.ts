import fc from 'fast-check';
import openApiDocument from '../openapi.json';

const MAX_ARRAY_LENGTH = 5;

const dateTimeArbitrary = fc
  .date({
    min: new Date('0001-01-01T00:00:00Z'),
    max: new Date('9999-12-31T23:59:59.999Z'),
    noInvalidDate: true,
  })
  .map((date) => date.toISOString());

const FORMAT_ARBITRARIES = {
  uuid: fc.uuid(),
  'date-time': dateTimeArbitrary,
  date: dateTimeArbitrary.map((dateTime) => dateTime.slice(0, 10)),
};

const WRONG_TYPE_VALUES = [undefined, null, true, [], [null], {}, { toString: null }];

// These pass a naive schema, and can then fail in PostgreSQL or in a property lookup.
const EDGE_CASE_NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53, 2 ** 63, 1e308, -1e308, 5e-324];
const EDGE_CASE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '\\',
  '"',
  '{}',
  'NULL',
  'constructor',
  '__proto__',
  'x'.repeat(20_000),
];
const EDGE_CASE_DATES = [
  '0000-01-01',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
];

const BROKEN_VALUES = [...WRONG_TYPE_VALUES, ...EDGE_CASE_NUMBERS, ...EDGE_CASE_STRINGS, ...EDGE_CASE_DATES];

function createStringArbitrary({ format, pattern, minLength, maxLength }) {
  if (format) return FORMAT_ARBITRARIES[format];
  // fast-check cannot generate from a lookahead. Without it, a few values are invalid.
  if (pattern) return fc.stringMatching(new RegExp(pattern.replace(/\(\?!.*?\)/, '')));
  const texts = fc.string({ unit: 'grapheme', minLength, maxLength });
  return fc.oneof(fc.string({ minLength, maxLength }), texts, fc.constant('é'.repeat(maxLength ?? 1)));
}

function createNumberArbitrary({ minimum, maximum, multipleOf }) {
  const numbers = fc.double({ min: minimum, max: maximum, noNaN: true, noDefaultInfinity: true });
  return multipleOf ? numbers.map((value) => Math.floor(value / multipleOf) / (1 / multipleOf)) : numbers;
}

/** Mostly picks one of `knownValues[name]`, such as an existing id, so that requests pass the lookups. */
export function createPropertyArbitrary(name, schema, knownValues) {
  const arbitrary = createValidArbitrary(schema, knownValues);
  if (!knownValues[name]) return arbitrary;
  return fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...knownValues[name]) }, arbitrary);
}

function createObjectArbitrary({ properties, required = [] }, knownValues) {
  const entries = Object.entries(properties).map(([name, schema]) => [
    name,
    createPropertyArbitrary(name, schema, knownValues),
  ]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: required, noNullPrototype: true });
}

/** The document leaves `Edit.fields` open, and names the schema of each entity's fields `<Entity>Fields`. */
function createEditArbitrary(knownValues) {
  const { Edit, ...schemas } = openApiDocument.components.schemas;
  const arbitraries = Edit.properties.entity.enum.flatMap((entity) => {
    const fields = schemas[`${entity[0].toUpperCase()}${entity.slice(1)}Fields`];
    const variants = [
      { entity: { enum: [entity] }, operation: { enum: ['create'] }, fields },
      { entity: { enum: [entity] }, operation: { enum: ['update'] }, fields: { ...fields, required: [] } },
    ];
    return variants.map((variant) =>
      createObjectArbitrary(
        { ...Edit, properties: { ...Edit.properties, ...variant } },
        { ...knownValues, recordId: knownValues[`${entity}Id`] },
      ),
    );
  });
  return fc.oneof(...arbitraries);
}

/** Generates values of a schema in openapi.json. */
export function createValidArbitrary(schema, knownValues) {
  const createNestedArbitrary = (nestedSchema) => createValidArbitrary(nestedSchema, knownValues);
  const componentName = schema.$ref?.split('/').at(-1);
  if (componentName === 'Edit') return createEditArbitrary(knownValues);
  if (componentName) return createNestedArbitrary(openApiDocument.components.schemas[componentName]);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(createNestedArbitrary));
  if (Array.isArray(schema.type)) {
    return fc.oneof(...schema.type.map((type) => createNestedArbitrary({ ...schema, type })));
  }

  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min: schema.minimum, max: schema.maximum ?? Number.MAX_SAFE_INTEGER });
    case 'number':
      return createNumberArbitrary(schema);
    case 'string':
      return createStringArbitrary(schema);
    case 'array':
      return fc.array(createNestedArbitrary(schema.items), {
        minLength: schema.minItems,
        maxLength: MAX_ARRAY_LENGTH,
      });
    case 'object':
      return createObjectArbitrary(schema, knownValues);
    default:
      throw new Error(`Unsupported schema: ${JSON.stringify(schema)}`);
  }
}

/** Generates copies of `value` in which one node, at any depth, is removed or replaced by a broken value. */
export function createBrokenArbitrary(value) {
  const replacement = fc.constantFrom(...BROKEN_VALUES);
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (keys.length === 0 || value instanceof Uint8Array) return replacement;

  const withBrokenChild = fc
    .constantFrom(...keys)
    .chain((key) =>
      createBrokenArbitrary(value[key]).map((child) =>
        Object.assign(structuredClone(value), { [key]: child }),
      ),
    );
  return fc.oneof({ weight: 9, arbitrary: withBrokenChild }, replacement);
}
