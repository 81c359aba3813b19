import { inChunks } from './inChunks';

/** Look-ups that are asked for in one turn of the event loop share a query, which starts after them all. */
export function batched<Row>(
  findAll: (keys: string[]) => Promise<Map<string, Row>>,
): (key: string) => Promise<Row | undefined> {
  let next: { keys: Set<string>; found: Promise<Map<string, Row>[]> } | undefined;

  async function run(keys: Set<string>): Promise<Map<string, Row>[]> {
    await new Promise((resolve) => setImmediate(resolve));
    next = undefined;
    return Promise.all(inChunks([...keys]).map(findAll));
  }

  return async (key) => {
    if (!next) {
      const keys = new Set<string>();
      next = { keys, found: run(keys) };
    }
    next.keys.add(key);
    return (await next.found).find((rows) => rows.has(key))?.get(key);
  };
}
