import type { ListSection } from '../cvs/itemSchemas.js';

/** One reason to reject a model's reply. It holds CV text, so it is never logged. */
export interface Violation {
  kind: 'ungrounded' | 'missing' | 'invalid' | 'unchanged';
  section?: ListSection;
  field?: string;
  /** The unsupported values of an `ungrounded` violation, or the error code of an `invalid` one. */
  terms?: string[];
}
