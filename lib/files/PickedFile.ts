export interface PickedFile {
  name: string;
  sizeBytes: number;
  mimeType: string | null;
  bytes(): Promise<Uint8Array>;
  /** Adds the file to an upload, under the field name `file`. */
  appendTo(form: FormData): void;
}

export interface PickOptions {
  /** MIME types. Leave it out to offer every file. */
  types?: string[];
  multiple?: boolean;
}
