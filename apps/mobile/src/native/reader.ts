import type { ReactNode, Ref } from 'react';
import type { DeviceFile } from './outcomes';

export interface Zoomable {
  zoomBy(factor: number): void;
}

export type PdfState =
  | { status: 'opening' | 'damaged' }
  | { status: 'open'; page: number; pages: number }
  | { status: 'locked'; wasWrong: boolean; unlock: (password: string) => void }
  /** pdf.js itself could not be fetched. */
  | { status: 'no_reader' };

export interface PdfViewProps {
  uri: string;
  onState: (state: PdfState) => void;
  ref: Ref<Zoomable>;
}

export interface Reader {
  PdfView: (props: PdfViewProps) => ReactNode;
  readText: (uri: string) => Promise<string>;
  save: (file: DeviceFile) => void;
}

/** What shows a document inside the app. A phone has the system's viewer instead. */
export const reader: Reader | null = null;
