import { LIST_SECTIONS, type ListSection } from '../cvs/itemSchemas.js';
import type { Language } from '../http/commonSchemas.js';
import { toModelItem, type ItemFields } from '../operations/modelItems.js';
import type { AssistantCv, AssistantMessage, AssistantRequest } from './assistantSchemas.js';

export interface ListedItem {
  section: ListSection;
  id: string;
  /** The id that the model sees, such as `skills-2`. Small models miscopy a UUID. */
  modelId: string;
  values: ItemFields;
}

export interface ModelInput {
  today: string;
  questionLanguage: Language;
  cv: Record<string, ItemFields[] | string | null>;
  messages: AssistantMessage[];
}

export function listItems(cv: AssistantCv): ListedItem[] {
  return LIST_SECTIONS.flatMap(section =>
    cv[section].map(({ id, ...values }, index) => ({
      section,
      id,
      modelId: `${section}-${index + 1}`,
      values,
    })),
  );
}

export function createModelInput(
  { cv, messages }: AssistantRequest,
  questionLanguage: Language,
  now: Date,
): ModelInput {
  const items = listItems(cv);
  const sections = LIST_SECTIONS.map((section): [ListSection, ItemFields[]] => [
    section,
    items
      .filter(item => item.section === section)
      .map(item => ({ id: item.modelId, ...toModelItem(item.values) })),
  ]);
  return {
    today: now.toISOString().slice(0, 10),
    questionLanguage,
    cv: { ...cv, ...Object.fromEntries(sections) },
    messages,
  };
}
