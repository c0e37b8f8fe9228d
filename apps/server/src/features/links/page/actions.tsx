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
import {
  importFiles,
  importFor,
  uploadChoices,
  type ImportReport,
  type ImportRequest,
} from '../../../pipeline/imports';
import type { Services } from '../../../pipeline/services';
import { linkSandbox, reconnect, sandboxChoices } from '../sandboxLink';
import { finish, type LinkSession } from '../session';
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
    return previewOf(visit, await importFiles(draft, requestOf(visit, form)));
  },

  save: async (visit, form) => {
    const { services, session } = visit;
    const { waitingIds = [] } = form;
    const request = requestOf(visit, form);
    const report = await importFor(
      services.members,
      session.memberId,
      request,
      (draft) => {
        finish(draft, session, request.now);
        for (const id of waitingIds) draft.remove(waitingStatements, id);
      },
    );
    if (report.outcome !== 'stored') return previewOf(visit, report);
    await eraseFiles(services.vault, session.memberId, waitingIds);
    return done(visit, report);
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

function requestOf({ session, services }: Visit, form: Form): ImportRequest {
  const { files } = form;
  if (files.length === 0) {
    throw refusal(400, 'no_files', (texts) => texts.links.preview.noFiles);
  }
  const { id, linkId, currency } = session;
  const choices = uploadChoices.parse(form.choices);
  return { id, linkId, currency, files, choices, now: services.clock() };
}

function previewOf({ member }: Visit, report: ImportReport): Step {
  const view = <Preview report={report} today={member.profile.today} />;
  return { saved: false, view };
}

function done({ session }: Visit, report?: ImportReport): Step {
  const view = <Done report={report} returnUrl={session.returnUrl} />;
  return { saved: true, view };
}

async function complete(visit: Visit, edit: Edit): Promise<Step> {
  const { services, session } = visit;
  try {
    await services.members.write(session.memberId, (draft) => {
      finish(draft, session, services.clock());
      return edit(draft);
    });
  } catch (error) {
    if (error instanceof AskFirst) return { saved: false, view: error.view };
    throw error;
  }
  return done(visit);
}
