/** Coordinates are points from the top left corner of the page. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  fontName: string;
}

export interface PageLink {
  url: string;
  centerX: number;
  centerY: number;
}

export interface PageContent {
  height: number;
  /** In drawing order. */
  runs: TextRun[];
  links: PageLink[];
  /** Every drawn glyph. Unlike `runs`, it keeps the author's spaces and the soft hyphens. */
  glyphText: string;
}

export interface PdfContent {
  pages: PageContent[];
  /** Whether the producer hyphenates by default, as TeX and Typst do and Word does not. */
  isHyphenated: boolean;
}

/** Lines that are read without interruption: a paragraph, a list or a table cell. */
export interface TextBlock {
  lines: TextRun[];
  urls: string[];
  left: number;
  right: number;
  top: number;
  bottom: number;
  firstLine: TextRun;
  isHeading: boolean;
  hasYear: boolean;
  drawingIndex: number;
}

export type RefusalCode =
  | 'pdf_corrupt'
  | 'pdf_password_protected'
  | 'pdf_too_many_pages'
  | 'pdf_no_text'
  | 'pdf_too_complex';

export type ExtractionResult = { text: string } | { refusalCode: RefusalCode };
