export interface PickedPdf {
  fileName: string;
  /** `null` when the document provider does not report a size. */
  byteCount: number | null;
  /** Makes the file readable for an upload and appends it to `form` as `fieldName`. */
  appendToForm(form: FormData, fieldName: string): Promise<void>;
  /** Deletes the local copy, if one was made. */
  release(): Promise<void>;
}

export interface PdfPicker {
  /** Resolves to `null` when the user cancels. */
  pickPdf(): Promise<PickedPdf | null>;
}
