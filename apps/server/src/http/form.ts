import type { FastifyRequest } from 'fastify';
import { MAX_BYTES, wordRefusal } from '../banks/statements';
import { languageOf } from './errors';
import { refusal, Refusal } from './refusal';

export const MAX_FILES = 36;

const CHOICES_MAX_BYTES = 64 * 1024;
const FILE_NAME_MAX_LENGTH = 120;

// One past each limit, so that this module sees the excess and can name it.
export const MULTIPART_LIMITS = {
  fileSize: MAX_BYTES + 1,
  files: MAX_FILES + 1,
  // A mail filter or a shortcut may send some of its own, which are passed over.
  fields: 20,
  fieldSize: CHOICES_MAX_BYTES,
};

export interface Form {
  choices: unknown;
  files: { name: string; bytes: Buffer }[];
}

/** The files of a multipart request, and the `choices` field of JSON that the linking page sends with them. */
export function readForm(request: FastifyRequest): Promise<Form> {
  return readParts(request).catch((error: Error) => {
    if (error instanceof Refusal) throw error;
    throw refusal(400, 'invalid', ({ refusals }) =>
      refusals.invalid(error.message),
    );
  });
}

async function readParts(request: FastifyRequest): Promise<Form> {
  const form: Form = { choices: {}, files: [] };
  if (!request.isMultipart()) return form;
  let size = 0;
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      if (part.fieldname === 'choices') {
        form.choices = JSON.parse(String(part.value));
      }
      continue;
    }
    if (form.files.length === MAX_FILES) {
      throw refusal(413, 'too_many_files', ({ links }) =>
        links.preview.tooManyFiles(MAX_FILES),
      );
    }
    const chunks: Buffer[] = [];
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > MAX_BYTES) throw uploadTooLarge(request);
      chunks.push(chunk);
    }
    const name = (part.filename ?? '').slice(-FILE_NAME_MAX_LENGTH);
    form.files.push({ name, bytes: Buffer.concat(chunks) });
  }
  return form;
}

export function uploadTooLarge(request: FastifyRequest): Refusal {
  const message = wordRefusal({ cause: 'tooLarge' }, languageOf(request));
  return refusal(413, 'too_large', () => message);
}
