import { useEffect, useState } from 'react';

/** Returns `text` once it has been unchanged for `delayMs`. Empty `text` applies immediately. */
export function useDebouncedText(text: string, delayMs: number): string {
  const [debouncedText, setDebouncedText] = useState(text);
  if (text === '' && debouncedText !== '') setDebouncedText('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), delayMs);
    return () => clearTimeout(timer);
  }, [text, delayMs]);
  return debouncedText;
}
