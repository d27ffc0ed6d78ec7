import { MB, type FileRefusal } from '@pgc/shared';

/** For all the files being decoded at one time. With the server's own memory, it fits in 1 GB. */
export const DECODER_MEMORY_BYTES = 450 * MB;

/** What was found out about a file, and made from it. */
export interface Rendition {
  mime: string;
  /** Stored in place of the upload. A document has none: it is kept byte for byte. */
  content?: Uint8Array;
  thumbnail?: Uint8Array;
  thumbhash?: string;
  backdrop?: string;
  width?: number;
  height?: number;
  pageCount?: number;
  excerpt?: string;
}

export type Preview = Pick<Rendition, 'thumbnail' | 'thumbhash' | 'pageCount' | 'excerpt'>;

export interface Refused {
  refusal: FileRefusal;
}

export interface DocumentFile {
  path: string;
  mime: string;
}

export type SampleFiles = Record<'photo' | 'smallPhoto', Uint8Array>;

/** Each task's input, and its result when it works. */
interface Tasks {
  photo: [{ path: string; format: 'jpeg' | 'png' | 'webp' }, Rendition | Refused];
  heic: [{ path: string }, Rendition | Refused];
  'link-image': [{ bytes: Uint8Array }, Rendition | Refused];
  'office-type': [DocumentFile & { format: 'zip' | 'compound' }, Rendition | Refused];
  preview: [DocumentFile, Preview];
  text: [DocumentFile, { text: string }];
  'warm-up': [object, SampleFiles];
}

export type TaskType = keyof Tasks;

export type Task = { [Type in TaskType]: { type: Type } & Tasks[Type][0] }[TaskType];

export const OUT_OF_MEMORY = 'Out of memory';
export const OUT_OF_TIME = 'Out of time';

export type TaskResult<Type extends TaskType = TaskType> = Tasks[Type][1] | { failure: string };

export interface TaskRequest {
  id: number;
  task: Task;
}

export type DecoderMessage = 'ready' | { id: number; result: TaskResult };

export const tooLargeToConvert: FileRefusal = {
  code: 'too_many_pixels',
  message: 'This photo is too large for the server to convert. Send a smaller copy.',
};
