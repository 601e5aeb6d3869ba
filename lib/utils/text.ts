/** Separates the facts on one line of a card. */
export const FACT_SEPARATOR = ' · ';

/** Joins the non-empty `facts` into one line. */
export function joinFacts(facts: (string | undefined)[]): string {
  return facts.filter(Boolean).join(FACT_SEPARATOR);
}

/** Trims `text` and reduces each run of white space to one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Counts code points, as the server does. `length` counts UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
