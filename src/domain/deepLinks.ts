type DeepLink = { type: 'item' | 'action'; id: string } | { type: 'emergency' };

const DEEP_LINK_PATTERN = /^app:\/\/(\w+)(?:\/([\w-]+))?\/?(?:[?#].*)?$/;

/** Parses `app://item/{id}`, `app://action/{id}` and `app://emergency`. Returns null otherwise. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, type, id] = DEEP_LINK_PATTERN.exec(url) ?? [];
  if (type === 'emergency') {
    return { type };
  }
  return (type === 'item' || type === 'action') && id ? { type, id } : null;
}

export function createItemUrl(contentId: string): string {
  return `app://item/${contentId}`;
}

export function createActionUrl(entryId: string): string {
  return `app://action/${entryId}`;
}
