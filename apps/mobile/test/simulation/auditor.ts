import type { Synced } from '@finance-habit/server/testing';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { jwtDecode } from 'jwt-decode';
import type { Device } from './device';

/** What a member meant: these fields on that record, or null for its deletion. */
export interface Intent {
  list: 'transactions' | 'goals' | 'habits';
  id: string;
  fields: object | null;
  /** What its form shows. */
  outcome?: Promise<{ status: string }>;
}

interface Edit extends Intent {
  device: Device;
  memberId: string;
  isApplied?: boolean;
  isRefused?: boolean;
  isTold?: boolean;
}

/** Follows every edit from the tap to the server, using none of the app's own bookkeeping. */
export class Auditor {
  /** By idempotency key, in the order made. */
  readonly edits = new Map<string, Edit>();
  private readonly expected = new Map<string, Intent>();

  constructor(private readonly memberId: string) {}

  made(device: Device, key: string, intent: Intent) {
    const { memberId } = device.state.session;
    const edit: Edit = { ...intent, device, memberId };
    this.edits.set(key, edit);
    void intent.outcome?.then(({ status }) => {
      edit.isTold ||= status === 'refused';
    });
  }

  served({ headers }: InternalAxiosRequestConfig, { status }: AxiosResponse) {
    const edit = this.edits.get(String(headers['Idempotency-Key']));
    if (!edit) return;
    const token = String(headers.Authorization).replace('Bearer ', '');
    expect({ sentAs: jwtDecode(token).sub }).toEqual({ sentAs: edit.memberId });
    if (edit.isApplied || status === 401) return;
    if (status >= 300) {
      // Every edit here is valid, unless its record has gone.
      expect(status).toBe(404);
      edit.isRefused = true;
      return;
    }
    expect({ overtaken: this.stillDueBefore(edit) }).toEqual({ overtaken: [] });
    edit.isApplied = true;
    if (edit.memberId !== this.memberId) return;
    const before = this.expected.get(edit.id);
    // The last to arrive wins each field, and a deletion beats them all.
    const isDeleted = edit.fields === null || before?.fields === null;
    const fields = isDeleted ? null : { ...before?.fields, ...edit.fields };
    this.expected.set(edit.id, { list: edit.list, id: edit.id, fields });
  }

  /** The member reads the banner of refusals. */
  readRefusals(device: Device) {
    for (const { id } of device.state.refusals) {
      const edit = this.edits.get(id);
      if (edit) edit.isTold = true;
    }
  }

  /** The member is warned that the edits now waiting may be lost. */
  warned(device: Device) {
    this.readRefusals(device);
    for (const { id } of device.state.outbox) {
      const edit = this.edits.get(id);
      if (edit) edit.isTold = true;
    }
  }

  /** Rows that left the ledger take their edits with them. */
  forgetRowsMissingFrom({ transactions }: Synced) {
    const kept = new Set(transactions.map(({ id }) => id));
    for (const { list, id } of this.expected.values()) {
      if (list === 'transactions' && !kept.has(id)) this.expected.delete(id);
    }
  }

  check(server: Synced) {
    const lostSilently = [...this.edits]
      .filter(([, edit]) => edit.memberId === this.memberId)
      .filter(([, edit]) => !edit.isApplied && !edit.isTold)
      .map(([key]) => key);
    expect({ lostSilently }).toEqual({ lostSilently: [] });

    this.forgetRowsMissingFrom(server);
    for (const { list, id, fields } of this.expected.values()) {
      const record = server[list].find((one) => one.id === id) ?? null;
      expect({ id, record }).toMatchObject({ id, record: fields });
    }
  }

  private stillDueBefore(edit: Edit) {
    const all = [...this.edits.values()];
    return all
      .slice(0, all.indexOf(edit))
      .filter((one) => one.device === edit.device)
      .filter((one) => one.memberId === edit.memberId)
      .filter((one) => !one.isApplied && !one.isRefused && !one.isTold)
      .map(({ list, id }) => `${list} ${id}`);
  }
}
