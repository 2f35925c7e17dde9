const WORD_COUNT = 8;

/** 64 hexadecimal digits from a 64-bit hash of `text`. Deterministic, and not SHA-256. */
export function getTextDigest(text: string): string {
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let index = 0; index < text.length; index += 1) {
    const charCode = text.charCodeAt(index);
    low = Math.imul(low ^ charCode, 0x01000193);
    high = Math.imul((high ^ (high >>> 15)) + charCode, 0x85ebca6b);
  }
  return Array.from({ length: WORD_COUNT }, (_, index) => {
    const word = Math.imul((index % 2 === 0 ? low : high) + index, 0xc2b2ae35);
    return ((word ^ (word >>> 16)) >>> 0).toString(16).padStart(8, '0');
  }).join('');
}
