import { call } from '@/services/api';
import { saveFile, type TextFile } from '@/services/files';
import { sync } from '@/store';

export type ExportKind = 'csv' | 'json';

const FILES: Record<ExportKind, () => Promise<TextFile>> = {
  csv: async () => ({
    name: 'transactions.csv',
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
    // Decoding the reply drops the byte-order mark, without which Excel garbles accents.
    text: (await call('GET /export.csv')).replace(/^\uFEFF?/, '\uFEFF'),
  }),
  json: async () => ({
    name: 'finance-habit.json',
    mimeType: 'application/json',
    uti: 'public.json',
    text: JSON.stringify(await call('GET /export.json')),
  }),
};

/** Queued edits are sent first, so that the file holds them. */
export async function exportData(kind: ExportKind): Promise<void> {
  await sync();
  await saveFile(await FILES[kind]());
}
