function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * Returns a function that filters `entries` by `name`. An entry matches when it contains every
 * word of the query, ignoring case, accents, spaces, punctuation and a plural "s".
 */
export function createNameSearch(entries) {
  const normalizedNames = entries.map(({ name }) => normalizeSearchText(name));
  return (query) => {
    const terms = query
      .split(/\s+/)
      .map((word) => normalizeSearchText(word).replace(/(..)s$/, '$1'));
    return entries.filter((_, index) =>
      terms.every((term) => normalizedNames[index].includes(term)),
    );
  };
}
