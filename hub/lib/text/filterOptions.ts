import type {AutocompleteOption} from '../HubServices';

/** Removes case, accents and subscripts, so that "vo2" finds "VO₂" and "energie" finds "Énergie". */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
}

/** Keeps the options whose name or description contains every word of `query`. */
export function filterOptions(
  options: readonly AutocompleteOption[],
  query: string,
): AutocompleteOption[] {
  const words = normalizeText(query).split(/\s+/);

  return options.filter(({name, description = ''}) => {
    const text = normalizeText(`${name} ${description}`);
    return words.every(word => text.includes(word));
  });
}
