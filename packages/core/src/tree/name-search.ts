import { foldText } from '../search/words';
import type { FamilyGraph, TreePerson } from './graph';

/** The returned function lists, alphabetically, the people whose name holds every word of `query`, ignoring accents. */
export function createNameSearch(graph: FamilyGraph): (query: string) => TreePerson[] {
  const collator = new Intl.Collator();
  const entries = [...graph.values()]
    .sort((a, b) => collator.compare(a.data.name, b.data.name))
    .map((person) => ({ person, foldedName: foldText(person.data.name) }));
  return (query) => {
    const words = foldText(query).split(/\s+/);
    return entries
      .filter(({ foldedName }) => words.every((word) => foldedName.includes(word)))
      .map(({ person }) => person);
  };
}
