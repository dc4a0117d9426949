import { Lexer, type Token, type Tokens } from 'marked';
import { parseDeepLink } from '../deepLinks';

interface Span {
  text: string;
  /** The linked entry, if the span is a link. */
  contentId?: string;
}

export type Block =
  | { type: 'paragraph' | 'heading'; spans: Span[] }
  | { type: 'listItem'; spans: Span[]; marker: string };

/** Parses the library's Markdown subset: paragraphs, headings, flat lists and content links. */
export function parseMarkdown(markdown: string): Block[] {
  return Lexer.lex(markdown, { gfm: false }).flatMap(convertToBlocks);
}

export function getBlockText(block: Block): string {
  return block.spans.map(span => span.text).join('');
}

/** Returns the plain text of the first block, which is an item's takeaway. */
export function getLeadText(markdown: string): string {
  return getBlockText(parseMarkdown(markdown)[0]);
}

function convertToBlocks(token: Token): Block[] {
  switch (token.type) {
    case 'paragraph':
      return [{ type: 'paragraph', spans: convertToSpans(token) }];
    case 'heading':
      return [{ type: 'heading', spans: convertToSpans(token) }];
    case 'list':
      return token.items.map((item: Tokens.ListItem, index: number) => ({
        type: 'listItem',
        spans: convertToSpans(item),
        marker: token.ordered ? `${token.start + index}.` : '•',
      }));
    default:
      return [];
  }
}

function convertToSpans(token: Token): Span[] {
  if (token.type === 'link') {
    const link = parseDeepLink(token.href);
    return [{ text: token.text, contentId: link?.type === 'item' ? link.id : undefined }];
  }
  if ('tokens' in token && token.tokens) {
    return token.tokens.flatMap(convertToSpans);
  }
  return 'text' in token ? [{ text: token.text }] : [];
}
