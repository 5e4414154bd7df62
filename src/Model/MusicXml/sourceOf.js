/** Bytes in memory as a source: {size, read(from, length)}. */
export function sourceOf(bytes) {
  return {
    size: bytes.length,
    read: async (from, length) => bytes.subarray(from, from + length),
  };
}
