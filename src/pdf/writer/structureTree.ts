import { PDFHexString, PDFName } from 'pdf-lib';
import type { PDFArray, PDFContext, PDFObject, PDFRef } from 'pdf-lib';
import type { Tag } from '../layout/page';

interface StructureElement {
  ref: PDFRef;
  /** The page that a bare marked-content id among `children` refers to. */
  pageRef: PDFRef | null;
  children: PDFArray;
}

/** Builds the logical structure that screen readers and text extractors follow. */
export class StructureTree {
  private readonly context: PDFContext;
  private readonly rootRef: PDFRef;
  private readonly documentElement: StructureElement;
  private readonly elements = new Map<Tag, StructureElement>();
  /** By parent-tree key: the elements of a page's marked content, or of one annotation. */
  private readonly parents: PDFObject[] = [];

  constructor(context: PDFContext) {
    this.context = context;
    this.rootRef = context.nextRef();
    const children = context.obj([]);
    const ref = context.register(context.obj({ S: 'Document', P: this.rootRef, K: children }));
    this.documentElement = { ref, pageRef: null, children };
  }

  /** Adds marked content to the innermost element of `tags`, and returns that element. */
  addContent(tags: readonly Tag[], pageRef: PDFRef, contentId: number): PDFRef {
    const element = this.getElement(tags, pageRef);
    element.children.push(
      element.pageRef === pageRef
        ? this.context.obj(contentId)
        : this.context.obj({ Type: 'MCR', Pg: pageRef, MCID: contentId }),
    );
    return element.ref;
  }

  /** Returns the value of the annotation's `StructParent`. */
  addAnnotation(tags: readonly Tag[], pageRef: PDFRef, annotationRef: PDFRef): number {
    const element = this.getElement(tags, pageRef);
    element.children.push(this.context.obj({ Type: 'OBJR', Pg: pageRef, Obj: annotationRef }));
    return this.parents.push(element.ref) - 1;
  }

  /** `elementRefs` is indexed by marked-content id. Returns the page's `StructParents`. */
  addPage(elementRefs: PDFRef[]): number {
    return this.parents.push(this.context.obj(elementRefs)) - 1;
  }

  /** Returns the value of the catalog's `StructTreeRoot`. */
  registerRoot(): PDFRef {
    const root = this.context.obj({
      Type: 'StructTreeRoot',
      K: this.documentElement.ref,
      ParentTree: { Nums: this.parents.flatMap((parent, key) => [key, parent]) },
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
    const children = this.context.obj([]);
    const dictionary = this.context.obj({ S: tag.role, P: parent.ref, Pg: pageRef, K: children });
    if (tag.role === 'Figure') {
      dictionary.set(PDFName.of('Alt'), PDFHexString.fromText(tag.description));
    }
    const element = { ref: this.context.register(dictionary), pageRef, children };
    parent.children.push(element.ref);
    this.elements.set(tag, element);
    return element;
  }
}
