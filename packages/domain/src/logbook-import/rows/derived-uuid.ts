const { imul } = Math;

/**
 * Returns four 32-bit multiply-xorshift hashes of `text`, each seeded with its own odd multiplier.
 * Hermes has no `crypto`. The hashes share one loop, which halves their cost in an interpreter.
 */
function hashText(text: string): number[] {
  let first = 0x9e3779b1;
  let second = 0x85ebca77;
  let third = 0xc2b2ae3d;
  let fourth = 0x27d4eb2f;
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    first = imul(first ^ codeUnit, 0x9e3779b1);
    second = imul(second ^ codeUnit, 0x85ebca77);
    third = imul(third ^ codeUnit, 0xc2b2ae3d);
    fourth = imul(fourth ^ codeUnit, 0x27d4eb2f);
    first ^= first >>> 15;
    second ^= second >>> 15;
    third ^= third >>> 15;
    fourth ^= fourth >>> 15;
  }
  return [first, second, third, fourth];
}

/** Returns a version 8 UUID, which RFC 9562 reserves for custom algorithms. */
export function deriveUuid(text: string): string {
  return hashText(text)
    .map((hash) => (hash >>> 0).toString(16).padStart(8, '0'))
    .join('')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-8$3-8$4-');
}
