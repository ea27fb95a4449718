/** Returns a function that maps texts that differ only in letter case to the first of them. */
export function createSpellingUnifier(): (text: string) => string {
  const spellingsByKey = new Map<string, string>();
  return (text) => {
    const key = text.toLowerCase();
    const spelling = spellingsByKey.get(key) ?? text;
    spellingsByKey.set(key, spelling);
    return spelling;
  };
}
