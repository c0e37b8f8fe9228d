export interface TextFile {
  name: string;
  mimeType: string;
  /** What iOS calls the type. */
  uti: string;
  text: string;
}
