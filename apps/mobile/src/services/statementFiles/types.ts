export interface StatementFile {
  name: string;
  /** What goes into a multipart form. */
  part: Blob;
  /** Erases the app's own copy, if it made one. */
  release: () => void;
}

export interface Arrival {
  files: StatementFile[];
  /** A web page could have sent these, so the member must agree first. */
  needsConsent: boolean;
}
