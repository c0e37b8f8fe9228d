import { toDecimal } from '@finance-habit/core/money';
import type { ReadOptions, Reading } from '../reading';
import { readStatement } from '../readStatement';

/** Lines of a template literal lose their indent. */
export function fileOf(text: string): Buffer {
  return Buffer.from(text.replace(/^\n/, '').replace(/^ +/gm, ''));
}

export function reading(
  file: string | Buffer,
  options: Partial<ReadOptions> = {},
): Promise<Reading> {
  const bytes = typeof file === 'string' ? fileOf(file) : file;
  return readStatement(bytes, { currency: 'USD', ...options });
}

export async function statement(
  file: string | Buffer,
  options?: Partial<ReadOptions>,
) {
  const result = await reading(file, options);
  if (result.outcome !== 'read')
    throw new Error(JSON.stringify({ ...result, layout: undefined }));
  return result;
}

/** Each row as "date amount description", with money out positive. */
export async function rowsIn(
  file: string | Buffer,
  options?: Partial<ReadOptions>,
): Promise<string[]> {
  const { accounts } = await statement(file, options);
  return accounts.flatMap(({ rows, currency }) =>
    rows.map(
      ({ date, amount, description, pending }) =>
        `${date} ${toDecimal(amount, currency)} ${description}${pending ? ' (pending)' : ''}`,
    ),
  );
}

export function anOfx(transactions: string[], currency = 'USD'): string {
  return `OFXHEADER:100\nDATA:OFXSGML\nCHARSET:1252\n\n<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>${currency}
    <BANKACCTFROM><ACCTID>55501234<ACCTTYPE>CHECKING</BANKACCTFROM><BANKTRANLIST>
    ${transactions.map((fields) => `<STMTTRN>${fields}</STMTTRN>`).join('\n')}
    </BANKTRANLIST></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>`;
}

export function aCamt(body: string): string {
  return `<?xml version="1.0"?><Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.08"><BkToCstmrStmt><Stmt>
    <Acct><Id><IBAN>NL00TEST0000001234</IBAN></Id><Ccy>EUR</Ccy></Acct>${body}</Stmt></BkToCstmrStmt></Document>`;
}
