import type { z } from 'zod';
import type { SandboxProfile } from '../banks/sandbox';
import type { sandboxChoices } from '../features/links/sandboxLink';
import type { uploadChoices } from '../pipeline/imports';
import type { TestMember } from './client';

export { sampleStatement } from '../banks/sandbox';

type SandboxInput = Omit<z.input<typeof sandboxChoices>, 'profile'>;
type UploadInput = z.input<typeof uploadChoices>;
type FileInput = NonNullable<UploadInput['files']>[string];

export type TestFiles = Record<string, string | Uint8Array<ArrayBuffer>>;

export interface PageReply {
  status: number;
  html: string;
  /** What a member would read. */
  text: string;
}

/** The real linking page, driven over HTTP as its script drives it. */
export class LinkingPage {
  constructor(readonly url: string) {}

  static async open(member: TestMember, linkId?: string): Promise<LinkingPage> {
    const body = { linkId };
    const { url } = await member.call('POST /links/session', { body });
    return new LinkingPage(url);
  }

  /** Its steps then take no files. */
  static async onWaiting(member: TestMember): Promise<LinkingPage> {
    const body = { onWaiting: true };
    const { url } = await member.call('POST /links/session', { body });
    return new LinkingPage(url);
  }

  async show(): Promise<PageReply> {
    return pageReplyOf(await fetch(this.url));
  }

  sandbox(profile: SandboxProfile, more?: SandboxInput): Promise<PageReply> {
    return this.post('sandbox', { profile, ...more });
  }

  reconnect(): Promise<PageReply> {
    return this.post('reconnect', {});
  }

  preview(files: TestFiles, choices: UploadInput = {}): Promise<PageReply> {
    return this.post('preview', choices, files);
  }

  save(files: TestFiles, choices: UploadInput = {}): Promise<PageReply> {
    return this.post('save', choices, files);
  }

  private async post(
    action: string,
    choices: object,
    files: TestFiles = {},
  ): Promise<PageReply> {
    const body = formOf(files);
    body.append('choices', JSON.stringify(choices));
    const url = `${this.url}/${action}`;
    return pageReplyOf(await fetch(url, { method: 'POST', body }));
  }
}

/** Links a sample profile, in place of whatever is linked. */
export async function linkSandbox(
  member: TestMember,
  profile: SandboxProfile = 'steady',
  more: SandboxInput = {},
): Promise<void> {
  const page = await LinkingPage.open(member);
  mustSave(await page.sandbox(profile, { replace: true, ...more }));
}

/** Uploads one file. `choices` are the preview's corrections, such as `{ from, to }`. The currency is USD unless given. */
export async function uploadStatement(
  member: TestMember,
  content: TestFiles[string],
  choices: FileInput & { linkId?: string; fileName?: string } = {},
): Promise<void> {
  const { linkId, fileName = 'statement.csv', ...file } = choices;
  const page = await LinkingPage.open(member, linkId);
  const files = { 0: { currency: 'USD', ...file } };
  mustSave(await page.save({ [fileName]: content }, { files }));
}

/** `POST /statements`, as a signed-in member or with their upload key. */
export async function sendStatements(
  member: TestMember,
  files: TestFiles,
  token: string = member.tokens.accessToken,
): Promise<{ status: number; reply: Record<string, unknown> }> {
  const response = await fetch(`${member.url}/statements`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body: formOf(files),
  });
  const reply = (await response.json()) as Record<string, unknown>;
  return { status: response.status, reply };
}

function formOf(files: TestFiles): FormData {
  const form = new FormData();
  for (const [name, content] of Object.entries(files)) {
    form.append('file', new Blob([content]), name);
  }
  return form;
}

function mustSave({ status, text }: PageReply): void {
  if (status !== 201) throw new Error(`Nothing was linked: ${text}`);
}

async function pageReplyOf(response: Response): Promise<PageReply> {
  const html = await response.text();
  const text = html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
  return { status: response.status, html, text };
}
