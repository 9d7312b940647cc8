import fc from 'fast-check';
import openApiDocument from '../openapi.json';
import { buildJpeg } from './photos';
import { createBrokenArbitrary, createPropertyArbitrary, createValidArbitrary } from './schemaArbitraries';

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    parameters: [],
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);

const BROKEN_HEADERS = [
  { Authorization: '' },
  { Authorization: 'Bearer unknown' },
  { Authorization: 'Basic \xff' },
  { 'Content-Type': '' },
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'application/json; charset=utf-16' },
  { 'Content-Encoding': 'gzip' },
  { 'Accept-Encoding': ';q=,' },
];

function getBodyContent({ requestBody }) {
  const [contentType, { schema }] = Object.entries(requestBody?.content ?? { 'application/json': {} })[0];
  return { contentType, schema };
}

function createBodyArbitrary(operation, knownValues) {
  const { schema } = getBodyContent(operation);
  if (!schema) return fc.constant(undefined);
  if (schema.format === 'binary') {
    return fc.integer({ min: 3, max: 100 }).map((byteCount) => new Uint8Array(buildJpeg(byteCount)));
  }
  return createValidArbitrary(schema, knownValues);
}

/** Generates an object with `body` and each of the operation's parameters. */
function createInputArbitrary(operation, knownValues) {
  const parameters = operation.parameters.map(({ name, schema }) => [
    name,
    createPropertyArbitrary(name, schema, knownValues),
  ]);
  return fc.record({ ...Object.fromEntries(parameters), body: createBodyArbitrary(operation, knownValues) });
}

function buildRequest(operation, input) {
  let { path } = operation;
  const queryPairs = [];
  for (const parameter of operation.parameters) {
    const value = input?.[parameter.name];
    if (value === undefined) continue;
    const text = encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
    if (parameter.in === 'path') path = path.replace(`{${parameter.name}}`, text);
    else queryPairs.push(`${parameter.name}=${text}`);
  }
  const body = operation.requestBody && input?.body;
  return {
    path: `${path}?${queryPairs.join('&')}`,
    headers: { 'Content-Type': getBodyContent(operation).contentType },
    rawBody: body instanceof Uint8Array ? body : JSON.stringify(body),
  };
}

export function createValidRequestArbitrary(operation, knownValues) {
  return createInputArbitrary(operation, knownValues).map((input) => buildRequest(operation, input));
}

/** Generates requests with one defect: a broken value, a broken header or a truncated body. */
export function createBrokenRequestArbitrary(operation, knownValues) {
  const validRequest = createValidRequestArbitrary(operation, knownValues);
  const withBrokenValue = createInputArbitrary(operation, knownValues)
    .chain(createBrokenArbitrary)
    .map((input) => buildRequest(operation, input));
  const withBrokenHeader = fc
    .tuple(validRequest, fc.constantFrom(...BROKEN_HEADERS))
    .map(([request, header]) => ({ ...request, headers: { ...request.headers, ...header } }));
  const withTruncatedBody = fc
    .tuple(validRequest, fc.nat(100))
    .map(([request, length]) => ({ ...request, rawBody: request.rawBody?.slice(0, length) }));
  return fc.oneof({ weight: 8, arbitrary: withBrokenValue }, withBrokenHeader, withTruncatedBody);
}
