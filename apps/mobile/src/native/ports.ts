import type { NotificationPayload, Target, UploadFields } from '@pgc/shared';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** The keystore. It holds one value: the session. */
export interface SecretStorage {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** A yes-or-no fact about the device, such as being online or in the foreground. */
export interface DeviceSignal {
  current(): boolean;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

/** The other tabs of a browser, which share its storage. A phone has none. */
export interface Tabs {
  exclusively<Result>(lockName: string, work: () => Promise<Result>): Promise<Result>;
  broadcast(message: string): void;
  subscribe(listener: (message: string) => void): Unsubscribe;
}

/** What a page passes to the next one in its tab. It is written at once, with nothing to await. */
export interface TabStorage {
  onLeaving(name: string, collect: () => string | null): Unsubscribe;
  read(name: string): string | null;
  clear(name: string): void;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(bytes: number): void;
}

export interface HttpAnswer {
  status: number;
  body: unknown;
}

/** Bytes `start` to `end` (exclusive) of a file, and the form fields that go with them. */
export interface FilePiece {
  start: number;
  end: number;
  fields: UploadFields;
}

/** The app's own files. A key is a relative path, since iOS moves the app's folder on update. */
export interface FileStorage {
  /** Copies a picked file in and returns its size. */
  keep(sourceUri: string, key: string): Promise<number>;
  /** Deletes a picked file if it is a copy that the picker made, and never an original. */
  discardPicked(uri: string): Promise<void>;
  /** Deletes the copies that pickers, uploads and other apps were left with before that time. */
  clearTemporary(before: number): Promise<void>;
  /** Renames a file, replacing what was under `toKey`. */
  move(fromKey: string, toKey: string): Promise<void>;
  /** Copies a finished file. It appears under `toKey` whole, or not at all. */
  copy(fromKey: string, toKey: string): Promise<void>;
  /** Null when there is no such file. */
  sizeOf(key: string): Promise<number | null>;
  readStart(key: string, length: number): Promise<Uint8Array>;
  /** An address that an image view or the system viewer can open. */
  uriOf(key: string): Promise<string>;
  /** The same for a file that is known to exist, if it takes no waiting. */
  readyUriOf(key: string): string | null;
  list(folder: string): Promise<{ key: string; size: number }[]>;
  /** Removes a file, or a folder with all that is in it. */
  remove(key: string): Promise<void>;
  /** Posts the piece as multipart. Rejects only when no answer came. */
  upload(key: string, piece: FilePiece, transfer: Transfer): Promise<HttpAnswer>;
  /** Adds the bytes from `offset` on. Rejects if the file does not reach that far. */
  append(key: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Fetches what this device needs to show a PDF offline. A phone has it built in. */
  storePdfReader(signal: AbortSignal): Promise<void>;
}

/** A file as a picker, a paste or a drop hands it over: in temporary storage, facts optional. */
export interface PickedFile {
  uri: string;
  name: string | null;
  size: number | null;
}

export interface ResizeRequest {
  /** The longest side allowed. A smaller photo is never enlarged. */
  edge: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1. PNG ignores it. */
  quality: number;
}

export interface PhotoSize {
  width: number;
  height: number;
}

/** Rows of an upright photo, across its whole width. */
export interface Band {
  top: number;
  height: number;
}

/** A decoded photo, which holds its pixels until it is closed. */
export interface OpenPhoto extends PhotoSize {
  saveBand(band: Band, targetKey: string, request: ResizeRequest): Promise<PhotoSize>;
  close(): void;
}

export interface PhotoResizer {
  /** Stores an upright copy under `targetKey`. Null when the device cannot decode the photo. */
  resize(sourceKey: string, targetKey: string, request: ResizeRequest): Promise<PhotoSize | null>;
  open(sourceKey: string): Promise<OpenPhoto | null>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undecided' | 'unsupported';

/** An iPhone's browser tab has no notifications, while the same app on its Home Screen has. */
export type AppKind = 'tab' | 'iphone-tab' | 'home-screen' | 'android' | 'ios';

/** A test notification has no target. */
export type Notice = Omit<NotificationPayload, 'target' | 'created_at'> & { target: Target | null };

/** The system's notifications. */
export interface Notifier {
  platform: string;
  appKind: AppKind;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** A repeat of one `id` replaces the earlier notification. */
  show(notice: Notice): Promise<void>;
  /** Withdraws the notifications whose target matches or, with no test, all of them. */
  dismiss(matches?: (target: Target, id: string) => boolean): Promise<void>;
  /** Shows the count on the app's icon, and in a browser tab's title. */
  setBadge(count: number): Promise<void>;
  /** The tap that started the app is delivered too, once. */
  onTap(listener: (target: Target) => void): Unsubscribe;
}

/** Why the app should go on running when it is not on screen. */
export interface BackgroundNeeds {
  /** How many Outbox jobs are on their way. */
  pending: number;
  /** The share of their bytes that has gone, or null if they have no files. */
  progress: number | null;
  /** Whether to spend battery on them. */
  sending: boolean;
  stayConnected: boolean;
}

/** What the system does for an app that is not on screen. Calls apply in order, and never reject. */
export interface Background {
  canStayConnected: boolean;
  /** A browser can only ask before its tab is closed. */
  keepRunning(needs: BackgroundNeeds): Promise<void>;
  /**
   * Has the system say that something is unsent after that long, even if it has stopped the app by
   * then. Each call replaces the last, and null withdraws it.
   */
  remindOfUnsent(afterMs: number | null): Promise<void>;
  /** Names the work to do whenever the system wakes or starts the app for a refresh. */
  onRefresh(work: () => Promise<void>): void;
  /** An upload that goes on while the app is suspended. Null where there is no such thing. */
  upload:
    | ((key: string, piece: FilePiece, transfer: Omit<Transfer, 'onProgress'>) => Promise<void>)
    | null;
}

/** What the app's logic needs from the device that it runs on. */
export interface Device {
  storage: KeyValueStorage;
  secrets: SecretStorage;
  files: FileStorage;
  photos: PhotoResizer;
  notifier: Notifier;
  background: Background;
  /** Only a hint: it can be wrong after a resume. */
  online: DeviceSignal;
  foreground: DeviceSignal;
  tabs: Tabs;
  tabStorage?: TabStorage;
  /** False in a release build for a phone. */
  allowsPlainHttp: boolean;
  /** The languages that the person reads, where requests would not name them unasked. */
  acceptLanguage?: string;
  newId(): string;
  openSocket(url: string, token: string): WebSocket;
}
