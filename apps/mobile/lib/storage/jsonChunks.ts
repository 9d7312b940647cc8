/** A UTF-16 code unit is at most 3 bytes of UTF-8, so a chunk stays under 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;

export interface JsonChunk<Value> {
  values: Value[];
  /** `values` as a JSON array. */
  json: string;
}

/** Serializes `values` into JSON arrays of under 1 MB and at most `maxCount` values each. */
export function* splitIntoJsonChunks<Value>(
  values: Iterable<Value>,
  maxCount = Infinity,
): Generator<JsonChunk<Value>> {
  let chunkValues: Value[] = [];
  let texts: string[] = [];
  let length = 0;
  for (const value of values) {
    const text = JSON.stringify(value);
    if (texts.length > 0 && (length + text.length > MAX_CHUNK_LENGTH || texts.length === maxCount)) {
      yield { values: chunkValues, json: `[${texts.join(',')}]` };
      chunkValues = [];
      texts = [];
      length = 0;
    }
    chunkValues.push(value);
    texts.push(text);
    length += text.length + 1;
  }
  if (texts.length > 0) yield { values: chunkValues, json: `[${texts.join(',')}]` };
}
