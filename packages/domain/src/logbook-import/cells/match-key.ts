/** Reduces `text` to lowercase ASCII letters and digits: "Duration (min)" gives "durationmin". */
export function getMatchKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]+/g, '');
}
