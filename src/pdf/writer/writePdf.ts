import { PDFDocument, PDFName, type PDFObject, type PDFRef } from 'pdf-lib';
import type { FontId } from '../fonts/font';
import { PAGE_HEIGHT, PAGE_WIDTH, type Page, type PageItem } from '../layout/page';
import { embedFont } from './embedFont';
import { createLinkAnnotation } from './linkAnnotation';
import {
  formatPhoto,
  formatShape,
  formatText,
  formatTextState,
  PHOTO_RESOURCE_NAME,
} from './operators';
import { embedPhoto, type EmbeddedPhoto } from './photo';
import { StructureTree } from './structureTree';

interface PdfMetadata {
  title: string;
  author: string;
  language: string;
}

interface DocumentWriter {
  document: PDFDocument;
  structure: StructureTree;
  resourcesRef: PDFRef;
  photo: EmbeddedPhoto | null;
}

function registerResources(document: PDFDocument, pages: Page[], photo: EmbeddedPhoto | null) {
  const { context } = document;
  const fontRefs: Partial<Record<FontId, PDFRef>> = {};
  for (const item of pages.flatMap(page => page.items)) {
    if (item.kind === 'text') {
      fontRefs[item.font] ??= embedFont(context, item.font);
    }
  }
  const images = photo ? { [PHOTO_RESOURCE_NAME]: photo.ref } : {};
  return context.register(context.obj({ Font: fontRefs, XObject: images }));
}

/** Returns the operators of each item. A text state is written only where it changes. */
function createItemFormatter(photo: EmbeddedPhoto | null): (item: PageItem) => string {
  let currentTextState = '';
  return item => {
    if (item.kind === 'shape') {
      return formatShape(item);
    }
    if (item.kind === 'photo') {
      return photo ? formatPhoto(item, photo.matrix) : '';
    }
    const textState = formatTextState(item);
    const operators = formatText(item, textState === currentTextState ? '' : textState);
    currentTextState = textState;
    return operators;
  };
}

function writePage({ document, structure, resourcesRef, photo }: DocumentWriter, page: Page): void {
  const { context } = document;
  const { ref: pageRef, node } = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  const formatItem = createItemFormatter(photo);
  const elementRefs: PDFRef[] = [];
  const annotationRefs: PDFRef[] = [];
  const lines: string[] = [];

  for (const item of page.items) {
    const tags = item.kind === 'shape' ? [] : item.tags;
    const tag = tags[tags.length - 1];
    if (!tag || tag.role === 'Artifact') {
      lines.push(`/Artifact BMC ${formatItem(item)} EMC`);
      continue;
    }
    const contentId = elementRefs.length;
    elementRefs.push(structure.addContent(tags, pageRef, contentId));
    lines.push(`/${tag.role}<</MCID ${contentId}>>BDC ${formatItem(item)} EMC`);
    if (tag.role === 'Link' && item.kind === 'text') {
      const annotation = createLinkAnnotation(context, item, tag.url);
      const annotationRef = context.register(annotation);
      const parentKey = structure.addAnnotation(tags, pageRef, annotationRef);
      annotation.set(PDFName.of('StructParent'), context.obj(parentKey));
      annotationRefs.push(annotationRef);
    }
  }

  const entries: Record<string, PDFObject> = {
    Resources: resourcesRef,
    Contents: context.register(context.stream(lines.join('\n'))),
    Annots: context.obj(annotationRefs),
    StructParents: context.obj(structure.addPage(elementRefs)),
    Tabs: PDFName.of('S'),
  };
  Object.entries(entries).forEach(([key, value]) => node.set(PDFName.of(key), value));
}

/** Writes a tagged PDF. It carries no date or random id, so its bytes depend on the input only. */
export async function writePdf(
  pages: Page[],
  metadata: PdfMetadata,
  photoJpeg: Uint8Array | null,
): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const { catalog, context } = document;
  document.setTitle(metadata.title, { showInWindowTitleBar: true });
  document.setAuthor(metadata.author);
  document.setCreator('Sayfa');
  document.setLanguage(metadata.language);

  const photo = photoJpeg && (await embedPhoto(document, photoJpeg));
  const structure = new StructureTree(context);
  const resourcesRef = registerResources(document, pages, photo);
  pages.forEach(page => writePage({ document, structure, resourcesRef, photo }, page));
  catalog.set(PDFName.of('StructTreeRoot'), structure.register());
  catalog.set(PDFName.of('MarkInfo'), context.obj({ Marked: true }));

  // Object streams would be deflated in JavaScript, and ticks wait on timers: both double the time.
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
