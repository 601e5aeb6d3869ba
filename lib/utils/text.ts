/** Trims `text` and reduces each run of white space to one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Counts code points, as the server does. `length` counts UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
