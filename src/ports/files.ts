export interface OutgoingFile {
  name: string;
  mimeType: string;
  contents: string | Uint8Array<ArrayBuffer>;
}

/** Its size is known before any of it is read. */
export interface ChosenFile {
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export interface Files {
  /** A browser downloads the file. A phone offers it in the share sheet, and never learns more. */
  save(file: OutgoingFile): Promise<'saved' | 'offered'>;
  /** Asks the person for a file, which lasts until `read` ends. Null if they choose none. */
  choose<Result>(read: (file: ChosenFile) => Promise<Result>): Promise<Result | null>;
  /** Removes any copy that was made for the share sheet. */
  clearCopies(): Promise<void>;
}
