export function toggleValue(values: string[], value: string): string[] {
    return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/**
 * The choices for a list of leagues or venues: `names` that contain `searchText`, sorted and distinct without case.
 * `searchText` itself comes last if it is new, so that a league can be chosen before it has a game.
 */
export function getNameChoices(names: string[], searchText: string): string[] {
    const namesByKey = new Map<string, string>();
    for (const name of names) {
        if (!namesByKey.has(name.toLowerCase())) namesByKey.set(name.toLowerCase(), name);
    }
    const searchKey = searchText.toLowerCase();
    const matches = [...namesByKey.values()].filter((name) => name.toLowerCase().includes(searchKey));
    matches.sort((first, second) => first.localeCompare(second));
    return searchText === '' || namesByKey.has(searchKey) ? matches : [...matches, searchText];
}
