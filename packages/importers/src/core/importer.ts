import type { ExportFile } from '../export-file';
import type { ExportPlan } from '../export-plan';
import type { Pace } from './pace';

/** What the user picked: the files inside a zip, or one loose file. */
export interface OpenedExport {
  isZip: boolean;
  files: ExportFile[];
  /** Await inside a long loop that reads no file, so that the UI thread runs and Cancel works. */
  pace: Pace;
}

/** One source's adapter. Any method may reject with `DamagedExport` or `ExportRefusal`. */
export interface Importer {
  /** Ends the sentence "This doesn't look like …", as in "a ChatGPT export". */
  exportName: string;
  /** A sentence for a user who gave this export to another importer, in the app or the connector. */
  whereToImport: string;
  /** Exempt from the limits of one import, because it is pushed or split into several. */
  unlimited?: boolean;
  /**
   * The files that hold this source's conversations, or none if the export isn't its own.
   * It is asked about other sources' exports too, so it reads no more than the files' starts.
   */
  locate(opened: OpenedExport): Promise<ExportFile[]>;
  /** When `locate` found nothing: what to do, if this is a download people mistake for the export. */
  advise?(opened: OpenedExport): Promise<string | undefined>;
  /** The counting pass over the located files, which are within the size limits. */
  plan(files: ExportFile[], opened: OpenedExport): Promise<ExportPlan>;
}
