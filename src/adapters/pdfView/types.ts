import type { ComponentType } from 'react';

export interface PdfViewProps {
  uri: string;
  /** Drawn between and around the pages. */
  backgroundColor: string;
  onLoad(): void;
  onError(): void;
}

/** Fills its parent with the document's pages, fitted to the width and scrolling vertically. */
export type PdfViewComponent = ComponentType<PdfViewProps>;
