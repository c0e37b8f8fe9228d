import { Parser } from 'htmlparser2';
import { checkStretch, LIMITS } from './limits';
import { refuse } from './stop';
import { remembering } from './values/text';

export interface MarkupHandler {
  open: (name: string, attributes: Record<string, string>) => void;
  /** The text between a tag and the next tag of any kind, since OFX 1 closes no field. */
  field: (name: string, text: string) => void;
  close: (name: string) => void;
}

const CHARACTERS_PER_SLICE = 128 * 1024;
const STRAY_BRACKET = /<(?![!?]|[^<>]*>)/g;

/** Walks XML or OFX's SGML. Names come in upper case, without a namespace. */
export function walkMarkup(markup: string, handler: MarkupHandler): void {
  let depth = 0;
  let field = '';
  let text = '';
  const nameOf = remembering((tag) =>
    tag.slice(tag.indexOf(':') + 1).toUpperCase(),
  );
  const endField = (): void => {
    const trimmed = field && text.trim();
    if (trimmed) handler.field(field, trimmed);
    field = text = '';
  };
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        if (++depth > LIMITS.tooDeep) refuse({ cause: 'tooDeep' });
        endField();
        field = nameOf(tag);
        handler.open(field, attributes);
      },
      ontext(piece) {
        text += piece;
      },
      onclosetag(tag) {
        depth--;
        endField();
        handler.close(nameOf(tag));
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  );
  for (let start = 0; start < markup.length;) {
    const nextTag = markup.indexOf('<', start + CHARACTERS_PER_SLICE);
    const end = nextTag < 0 ? markup.length : nextTag;
    checkStretch(end - start);
    parser.write(markup.slice(start, end).replace(STRAY_BRACKET, '&lt;'));
    start = end;
  }
  parser.end();
}
