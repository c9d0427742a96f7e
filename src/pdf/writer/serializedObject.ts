import { copyStringIntoBuffer, PDFObject } from 'pdf-lib';

/**
 * An object given in PDF syntax. It serves the structure tree and glyph widths, whose thousands of
 * entries are slow to build as pdf-lib dictionaries and arrays.
 */
export class SerializedObject extends PDFObject {
  private readonly syntax: string;

  /** `syntax` is written as it is, so it must hold no unescaped text of the user. */
  constructor(syntax: string) {
    super();
    this.syntax = syntax;
  }

  override sizeInBytes(): number {
    return this.syntax.length;
  }

  override copyBytesInto(buffer: Uint8Array, offset: number): number {
    return copyStringIntoBuffer(this.syntax, buffer, offset);
  }
}
