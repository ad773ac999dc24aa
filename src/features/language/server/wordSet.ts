/** A set of the words in lists that are written with spaces between them. */
export const wordSet = (...lists: string[]): ReadonlySet<string> => new Set(lists.join(' ').trim().split(/\s+/));
