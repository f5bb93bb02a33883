/** Serializing this many track points takes about a frame on a phone. */
export const POINTS_PER_TEXT_PART = 200;

export function* splitIntoSlices<Item>(items: readonly Item[], length: number): Generator<Item[]> {
  for (let index = 0; index < items.length; index += length) {
    yield items.slice(index, index + length);
  }
}
