import type { VNode } from 'preact';
import { links } from '../../../db/collections/links';
import { waitingStatements } from '../../../db/collections/updates';
import { Draft } from '../../../db/draft';
import type { Member } from '../../../db/member';
import { eraseFiles } from '../../../db/waitingFiles';
import type { Form } from '../../../http/form';
import { found, refusal } from '../../../http/refusal';
import type { Wording } from '../../../i18n';
import type { Edit } from '../../../pipeline/applyEdit';
import type { Services } from '../../../pipeline/services';
import { linkSandbox, reconnect, sandboxChoices } from '../sandboxLink';
import { finish, type LinkSession } from '../session';
import { uploadChoices } from '../upload/choices';
import { takeFiles, type UploadReport } from '../upload/takeFiles';
import { markedFiles } from '../waitingFiles';
import { Done } from './views/Outcome';
import { Preview } from './views/Preview';
import { Replace } from './views/Replace';

export interface Visit {
  services: Services;
  session: LinkSession;
  member: Member;
  wording: Wording;
}

interface Step {
  saved: boolean;
  view: VNode;
}

interface Submission extends Form {
  /** Set when the files are statements that were waiting. */
  waitingIds?: string[];
}

type Action = (visit: Visit, form: Submission) => Promise<Step>;

/** Thrown inside a write, so that nothing of it is kept and the member is asked first. */
class AskFirst extends Error {
  constructor(readonly view: VNode) {
    super('The member has something to settle first');
  }
}

export const ACTIONS: Record<string, Action> = {
  sandbox: (visit, form) => {
    const choices = sandboxChoices.parse(form.choices);
    return complete(visit, (draft) => {
      const [linked] = draft.all(links);
      if (linked && !choices.replace) {
        throw new AskFirst(<Replace source={linked.source} />);
      }
      linkSandbox(draft, visit.session.id, choices, visit.services.clock());
    });
  },

  reconnect: (visit) =>
    complete(visit, (draft) => {
      const link = found(draft.get(links, visit.session.linkId ?? ''));
      reconnect(draft, link, visit.services.clock());
    }),

  preview: async (visit, form) => {
    const draft = new Draft(visit.member);
    const report = await takeForm(visit, draft, form);
    return { saved: false, view: previewOf(draft, report) };
  },

  save: async (visit, form) => {
    const { waitingIds = [] } = form;
    let report: UploadReport | undefined;
    const edit: Edit = async (draft) => {
      report = await takeForm(visit, draft, form);
      const { replace } = uploadChoices.parse(form.choices);
      if (!report.isReady || (report.clearsSample && !replace)) {
        throw new AskFirst(previewOf(draft, report));
      }
      for (const id of waitingIds) draft.remove(waitingStatements, id);
    };
    const step = await complete(visit, edit, () => report);
    const { services, member } = visit;
    if (step.saved) await eraseFiles(services.vault, member.id, waitingIds);
    return step;
  },
};

/** A page that was opened on waiting statements works on those, until the member chooses other files. */
export async function withWaitingFiles(
  { services, session, member }: Visit,
  form: Form,
): Promise<Submission> {
  if (!session.waiting || form.files.length > 0) return form;
  const files = await markedFiles(services.vault, member, session.waiting);
  return { ...form, files, waitingIds: files.map(({ id }) => id) };
}

function previewOf(draft: Draft, report: UploadReport): VNode {
  return <Preview report={report} today={draft.profile.today} />;
}

function takeForm(
  { session, services }: Visit,
  draft: Draft,
  { files, choices }: Form,
): Promise<UploadReport> {
  if (files.length === 0) {
    throw refusal(400, 'no_files', (texts) => texts.links.preview.noFiles);
  }
  const parsed = uploadChoices.parse(choices);
  return takeFiles(draft, session, files, parsed, services.clock());
}

async function complete(
  { services, session }: Visit,
  edit: Edit,
  report?: () => UploadReport | undefined,
): Promise<Step> {
  try {
    await services.members.write(session.memberId, (draft) => {
      finish(draft, session, services.clock());
      return edit(draft);
    });
  } catch (error) {
    if (error instanceof AskFirst) return { saved: false, view: error.view };
    throw error;
  }
  const view = <Done report={report?.()} returnUrl={session.returnUrl} />;
  return { saved: true, view };
}
