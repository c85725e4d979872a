/** A file, or an entry of a zip. Each entry point hands in its own; importers do no I/O. */
export interface ExportFile {
  /** The file's name, or the entry's path inside its zip. */
  readonly path: string;
  /** Bytes when unpacked. For a zip entry this is the zip's own claim. */
  readonly size: number;
  /** Bytes as stored: an entry's compressed size, otherwise `size`. */
  readonly storedSize: number;
  /**
   * The content from its start, decoded as `TextDecoder` decodes UTF-8, in pieces of any length.
   * It can be called again, and be left before the end.
   */
  readText(): AsyncIterable<string>;
  /** The files inside, from the zip's directory alone. Rejects if this is no readable zip. */
  listZip(): Promise<ExportFile[]>;
}
