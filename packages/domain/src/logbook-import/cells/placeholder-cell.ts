const PLACEHOLDER_PATTERN = /^([-–—]+|n\/?a|none|null)$/i;
const DITTO_PATTERN = /^(["“”„″〃]( ?["“”])*|['‘’]{2}|ditto|same( as above)?)$/i;

/** True for a cell such as "n/a", which stands for an empty one. */
export function isPlaceholderCell(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell);
}

/** True for a cell that stands for the cell above it. */
export function isDittoCell(cell: string): boolean {
  return DITTO_PATTERN.test(cell);
}
