import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

const PROBABILITY_SCALE = 1_000_000;

export function createRandom(seed) {
  const generator = mersenne(seed);
  /** Both bounds are included. */
  const pickInteger = (min, max) => uniformInt(generator, min, max);
  const pickBoolean = (probability = 0.5) =>
    pickInteger(1, PROBABILITY_SCALE) <= probability * PROBABILITY_SCALE;

  return {
    pickInteger,
    pickBoolean,
    /** Returns undefined when `elements` is empty. */
    pickElement: (elements) => elements[pickInteger(0, Math.max(elements.length - 1, 0))],
    pickSubset: (elements, probability) => elements.filter(() => pickBoolean(probability)),
    pickText: () => `Text ${pickInteger(0, 99_999)}`,
    pickBytes: (byteCount) => Uint8Array.from({ length: byteCount }, () => pickInteger(0, 255)),
    /** Creates an independent sequence, for a consumer whose timing varies between runs. */
    createChild: () => createRandom(pickInteger(0, 2 ** 31)),
  };
}
