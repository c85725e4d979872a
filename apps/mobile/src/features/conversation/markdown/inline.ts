import { decodeHTMLStrict } from 'entities/decode';
import type { Token, Tokens } from 'marked';
import { known } from './lexer';
import type { Marker } from './marker';
import type { Span } from './spans';

type Look = Omit<Span, 'text'>;

const OPENABLE = /^(https?:\/\/|mailto:)\S/i;

/** Flattens marked's inline tokens. */
export function toSpans(tokens: Token[] | undefined, marker: Marker, look: Look = {}): Span[] {
  return known(tokens).flatMap(token => {
    switch (token.type) {
      case 'text':
        return { ...look, text: decodeHTMLStrict(token.raw) };
      case 'escape':
        return { ...look, text: token.text };
      case 'br':
        return { ...look, text: '\n' };
      case 'codespan':
        return { ...look, text: token.text, isCode: true };
      case 'math':
        return { ...look, text: token.tex, math: token.mode };
      case 'strong':
        return toSpans(token.tokens, marker, { ...look, isBold: true });
      case 'em':
        return toSpans(token.tokens, marker, { ...look, isItalic: true });
      case 'del':
        return toSpans(token.tokens, marker, { ...look, isStruck: true });
      case 'link':
      case 'image':
        return linkSpans(token, marker, look);
      case 'checkbox':
        return [];
      default:
        return { ...look, text: token.raw };
    }
  });
}

/** An image becomes a link to itself, so that reading a chat never contacts another host. */
function linkSpans(token: Tokens.Link | Tokens.Image, marker: Marker, outer: Look): Span[] {
  const address = decodeHTMLStrict(token.href);
  const look = OPENABLE.test(address) ? { href: address, ...outer } : outer;
  const label =
    token.type === 'link'
      ? toSpans(token.tokens, marker, look)
      : [{ ...look, text: token.text ? `[Image: ${token.text}]` : '[Image]' }];
  if (label.length === 0) return [{ ...look, text: address }];
  return marker.reveals(address) ? [...label, { ...outer, text: ` (${address})` }] : label;
}
