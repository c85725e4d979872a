import type { ArchiveDownload } from '@aforesaid/contract';
import type { ExportFile } from '@aforesaid/importers';
import type { ComponentType, ReactNode } from 'react';
import type { RefreshControlProps } from 'react-native';

export type Unsubscribe = () => void;

/** Text that outlives a restart. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<string[]>;
}

/** Named locks shared by every open copy of the app on this device, and freed when one dies. */
export interface Locks {
  hold<T>(name: string, work: () => Promise<T>): Promise<T>;
  isHeld(name: string): Promise<boolean>;
}

export interface ServerAddress {
  /** The archive's origin. Empty on a phone until the user has entered one. */
  get(): string;
  /** Absent in a browser, where the server is the page's own. */
  set?(address: string): Promise<void>;
}

export interface PickedFile {
  file: ExportFile;
  /** Removes any temporary copies. Call it once, however the import ends. */
  release(): Promise<void>;
}

export interface Files {
  /** Opens the system's picker, for any file type. Null if the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Offers text as a file. Cancelling is no error. */
  shareText(fileName: string, text: string): Promise<void>;
  /** Deletes the temporary files that `shareText` wrote. Absent where it writes none. */
  removeSharedFiles?(): Promise<void>;
  /** Saves a download without holding it in memory. Cancelling is no error. */
  saveDownload(download: ArchiveDownload): Promise<void>;
}

export interface DropTargetProps {
  disabled: boolean;
  onHover(isOver: boolean): void;
  onDrop(picked: PickedFile): void;
  children: ReactNode;
}

export interface KeyPress {
  /** As in `KeyboardEvent.key`. Presses with Ctrl, Alt or Meta, or in a dialog, aren't reported. */
  key: string;
  focus: 'text-field' | 'control' | 'page';
}

/** What only a browser has. */
export interface Desktop {
  DropTarget: ComponentType<DropTargetProps>;
  /** The listener returns true if it used the key. */
  onKeyPress(listener: (press: KeyPress) => boolean): Unsubscribe;
  /** Puts the address bar and the tab's title back to the app's front door. */
  resetAddress(): void;
}

/** Everything the screens need from the device. Each entry point hands in its own. */
export interface Platform {
  storage: KeyValueStore;
  locks: Locks;
  server: ServerAddress;
  files: Files;
  copyText(text: string): Promise<void>;
  hapticTap(): void;
  openLink(url: string): Promise<void>;
  /** Reports whether the device has a network, at once and on every change. */
  onNetworkChange(listener: (isConnected: boolean) => void): Unsubscribe;
  RefreshControl: ComponentType<RefreshControlProps>;
  desktop?: Desktop;
}
