import { hasWords, tidy } from '../values/text';

export interface Details {
  /** The other party. */
  name: string;
  note: string;
  /** The bank's word for the kind of row. */
  kind: string;
}

/** Numbered subfields, as in "106?00CARD?20Purchase?32SHOP". Poland and Czechia use other marks than Germany's. */
const SUBFIELD = /^\w{0,4}([?~<^>])\d\d/;
/** SEPA's labels in a remittance text. The ultimate party's is ABWA or ABWE. */
const SEPA_LABEL =
  /(EREF|KREF|MREF|CRED|DEBT|SVWZ|ABWA|ABWE|IBAN|BIC|COAM|OAMT)\+/;
const CODE_WORD =
  /\/(TRTP|IBAN|BIC|NAME|REMI|EREF|MARF|CSID|CNTP|BENM|ORDP|ADDR|ID|ISDT|PREF|RTRN|PURP|ULTC|ULTD|ULTB|ACCW|OCMT|EXCH|CHGS|SVCL|CDTRREF|CDTRREFTP)(?=\/)/;

/** The text after each label. A label that comes again keeps its first text. */
function labelled(text: string, label: RegExp): Map<string, string> {
  const [, ...pieces] = text.split(label);
  const fields = new Map<string, string>();
  for (let at = pieces.length - 2; at >= 0; at -= 2)
    fields.set(pieces[at] ?? '', pieces[at + 1] ?? '');
  return fields;
}

function fromSubfields(text: string, mark: string, isOut: boolean): Details {
  const fields = labelled(text, new RegExp(`\\${mark}(\\d\\d)`));
  const joined = (numbers: RegExp): string =>
    [...fields]
      .filter(([number]) => numbers.test(number))
      .reverse()
      .map(([, value]) => value)
      .join('');
  const remittance = joined(/^(2\d|6[0-3])$/);
  const sepa = labelled(remittance, SEPA_LABEL);
  return {
    name:
      (isOut ? sepa.get('ABWE') : undefined) ??
      sepa.get('ABWA') ??
      joined(/^3[23]$/),
    note: sepa.get('SVWZ') ?? remittance,
    kind: fields.get('00') ?? '',
  };
}

function fromCodeWords(text: string, isOut: boolean): Details {
  const fields = labelled(text, CODE_WORD);
  const partsOf = (code: string): string[] =>
    fields.get(code)?.split('/').slice(1) ?? [];
  const textOf = (code: string): string =>
    partsOf(code)
      .filter((part) => !/^(U?STR?D|CUR|)$/.test(part))
      .join('/');
  return {
    // CNTP is account, bank, name and city.
    name:
      partsOf(isOut ? 'ULTC' : 'ULTD')[0] ||
      textOf('NAME') ||
      (partsOf('CNTP')[2] ?? ''),
    note: textOf('REMI'),
    kind: textOf('TRTP'),
  };
}

/** Field 86, which is free text or one of two structures. A structure's lines break anywhere, also within a word. */
export function readDetails(lines: readonly string[], isOut: boolean): Details {
  const unbroken = lines.join('');
  const mark = SUBFIELD.exec(unbroken)?.[1];
  const free = {
    name: '',
    note: lines.join(' ').replace(/\s+/g, ' '),
    kind: '',
  };
  const structured = mark
    ? fromSubfields(unbroken, mark, isOut)
    : fromCodeWords(unbroken, isOut);
  const { name, note, kind } =
    mark || hasWords(structured.name + structured.note) ? structured : free;
  return { name: tidy(name), note: tidy(note), kind: tidy(kind) };
}
