import {normalizeSearchText} from '../../protocol/normalizeSearchText';
import type {AutocompleteOption} from '../HubServices';

/** Keeps the options whose name or description contains every word of `query`. */
export function filterOptions(
  options: readonly AutocompleteOption[],
  query: string,
): AutocompleteOption[] {
  const words = normalizeSearchText(query).split(/\s+/);

  return options.filter(({name, description = ''}) => {
    const text = normalizeSearchText(`${name} ${description}`);
    return words.every(word => text.includes(word));
  });
}
