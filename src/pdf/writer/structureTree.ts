import { PDFHexString, type PDFContext, type PDFRef } from 'pdf-lib';
import type { Tag } from '../layout/page';
import { SerializedObject } from './serializedObject';

/** `entries` and `children` are in PDF syntax. */
interface StructureElement {
  ref: PDFRef;
  entries: string;
  /** The page that a bare marked-content id among `children` refers to. */
  pageRef: PDFRef | null;
  children: string[];
}

/** Builds the logical structure that screen readers and text extractors follow. */
export class StructureTree {
  private readonly context: PDFContext;
  private readonly rootRef: PDFRef;
  private readonly documentElement: StructureElement;
  private readonly elements = new Map<Tag, StructureElement>();
  /** By parent-tree key: the elements of a page's marked content, or that of one annotation. */
  private readonly parents: string[] = [];

  constructor(context: PDFContext) {
    this.context = context;
    this.rootRef = context.nextRef();
    const entries = `/S/Document/P ${this.rootRef.tag}`;
    this.documentElement = { ref: context.nextRef(), entries, pageRef: null, children: [] };
  }

  /** Adds marked content to the innermost element of `tags`, and returns that element. */
  addContent(tags: readonly Tag[], pageRef: PDFRef, contentId: number): PDFRef {
    const element = this.getElement(tags, pageRef);
    const isOnElementPage = element.pageRef === pageRef;
    element.children.push(
      isOnElementPage ? String(contentId) : `<</Type/MCR/Pg ${pageRef.tag}/MCID ${contentId}>>`,
    );
    return element.ref;
  }

  /** Returns the value of the annotation's `StructParent`. */
  addAnnotation(tags: readonly Tag[], pageRef: PDFRef, annotationRef: PDFRef): number {
    const element = this.getElement(tags, pageRef);
    element.children.push(`<</Type/OBJR/Pg ${pageRef.tag}/Obj ${annotationRef.tag}>>`);
    return this.parents.push(element.ref.tag) - 1;
  }

  /** `elementRefs` is indexed by marked-content id. Returns the page's `StructParents`. */
  addPage(elementRefs: PDFRef[]): number {
    return this.parents.push(`[${elementRefs.map(ref => ref.tag).join(' ')}]`) - 1;
  }

  /** Call it after the last page. Returns the value of the catalog's `StructTreeRoot`. */
  register(): PDFRef {
    for (const { ref, entries, children } of [this.documentElement, ...this.elements.values()]) {
      this.context.assign(ref, new SerializedObject(`<<${entries}/K[${children.join(' ')}]>>`));
    }
    const numberTree = this.parents.map((parent, key) => `${key} ${parent}`).join(' ');
    const root = this.context.obj({
      Type: 'StructTreeRoot',
      K: this.documentElement.ref,
      ParentTree: { Nums: new SerializedObject(`[${numberTree}]`) },
      ParentTreeNextKey: this.parents.length,
    });
    this.context.assign(this.rootRef, root);
    return this.rootRef;
  }

  private getElement(tags: readonly Tag[], pageRef: PDFRef): StructureElement {
    return tags.reduce(
      (parent, tag) => this.elements.get(tag) ?? this.createElement(tag, parent, pageRef),
      this.documentElement,
    );
  }

  private createElement(tag: Tag, parent: StructureElement, pageRef: PDFRef): StructureElement {
    const description =
      tag.role === 'Figure' ? `/Alt${PDFHexString.fromText(tag.description)}` : '';
    const entries = `/S/${tag.role}/P ${parent.ref.tag}/Pg ${pageRef.tag}${description}`;
    const element = { ref: this.context.nextRef(), entries, pageRef, children: [] };
    parent.children.push(element.ref.tag);
    this.elements.set(tag, element);
    return element;
  }
}
