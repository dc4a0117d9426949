import type { SearchTables, SearchTablesFile } from './types';

export function createSearchTables(file: SearchTablesFile): SearchTables {
  const homophonesByCharacter = new Map<string, string>();
  for (const characters of Object.values(file.charactersBySyllable)) {
    for (const character of characters) {
      homophonesByCharacter.set(
        character,
        (homophonesByCharacter.get(character) ?? '') + characters,
      );
    }
  }
  return {
    simplifiedByTraditional: new Map(
      Array.from(file.traditionalCharacters, (character, index) => [
        character,
        file.simplifiedCharacters[index],
      ]),
    ),
    charactersBySyllable: new Map(Object.entries(file.charactersBySyllable)),
    homophonesByCharacter,
    rolesByWordKey: new Map(Object.entries(file.rolesByWordKey)),
    synonymsByWordKey: new Map(Object.entries(file.synonymsByWordKey)),
  };
}
