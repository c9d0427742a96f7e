import type { ListSection } from '../../cv/sections';
import type { CvText } from '../cvText';
import type { Box, LayoutNode } from '../layout/box';
import type { Paint } from '../layout/page';
import type { ColumnPage } from '../layout/pagination';
import type { TextStyle } from '../layout/text';

export type SectionId = 'summary' | ListSection;

/**
 * Dates never sit flush right on the title line, where text extractors read them as a table
 * column and part them from their entry.
 */
export type DateStyle = { style: TextStyle } & (
  | { placement: 'inline'; separator?: string }
  | { placement: 'right'; leaderColor?: string; pillColor?: string }
  | { placement: 'below' }
  | { placement: 'gutter' }
);

/**
 * `style` defaults to the body style of the column. A grid of several columns takes one more when
 * all its items are short.
 */
export type ListStyle = { style?: TextStyle } & (
  | { kind: 'inline'; separator: ',' | '·' }
  | { kind: 'tags'; paint: Paint; radius: number }
  | { kind: 'grid'; columnCount: number; ruleColor?: string; markerColor?: string }
);

export interface HeadingStyle {
  style: TextStyle;
  isUpperCase?: boolean;
  /** Beside the first item of the section, instead of above it. */
  isInGutter?: boolean;
  /** Adds rules or fills to the set `label`. `width` is that of the column. */
  decorate?(label: Box, width: number): Box;
}

export interface Column {
  x: number;
  width: number;
  /** The space to the left of `x` for headings or dates. */
  gutterWidth?: number;
  sections: SectionId[];
  /** Centres the summary, entries and inline lists. Bullets stay flush left. */
  align?: 'center';
  body: TextStyle;
  title: TextStyle;
  subtitle: TextStyle;
  link: TextStyle;
  /** Sets the summary as an opening paragraph in this style, with no heading. */
  lead?: TextStyle;
  heading: HeadingStyle;
  dates: DateStyle;
  bulletColor: string;
  skills: ListStyle;
  languages: ListStyle;
  spacing: { aboveHeading: number; belowHeading: number; betweenEntries: number };
  decorateEntry?(entry: Box): LayoutNode[];
}

export interface HeaderContent extends CvText {
  hasPhoto: boolean;
}

/** In page coordinates. */
export interface Header {
  nodes: LayoutNode[];
  avatar: LayoutNode;
  mainTop: number;
  /** Defaults to `mainTop`. */
  sidebarTop?: number;
}

interface PageColumns {
  isFirstPage: boolean;
  /** `undefined` where the column has no content on this page. */
  main: ColumnPage | undefined;
  sidebar: ColumnPage | undefined;
}

/** A template describes a look. Wrapping and page breaks are the engine's. */
export interface Template {
  main: Column;
  /** With `holdsAvatar`, it keeps its space on the first page even when it has no section. */
  sidebar?: Column & { holdsAvatar?: boolean };
  createHeader(cv: HeaderContent): Header;
  /** Drawn behind every page. */
  createBackground?(page: PageColumns): LayoutNode[];
}
