import type { TemplateId } from '../generated';

/** In the order of the picker. Names are brand names and are not translated. */
export const TEMPLATE_CATALOG: Record<TemplateId, { name: string; isPremium: boolean }> = {
  modern: { name: 'Modern', isPremium: false },
  classic: { name: 'Classic', isPremium: false },
  executive: { name: 'Executive', isPremium: true },
  creative: { name: 'Creative', isPremium: true },
  nordic: { name: 'Nordic', isPremium: false },
  prestige: { name: 'Prestige', isPremium: true },
  minimal: { name: 'Minimal', isPremium: false },
  luxe: { name: 'Luxe', isPremium: true },
  developer: { name: 'Developer', isPremium: false },
  horizon: { name: 'Horizon', isPremium: true },
  editorial: { name: 'Editorial', isPremium: true },
  accent: { name: 'Accent', isPremium: true },
  elegant: { name: 'Elegant', isPremium: true },
};

export const TEMPLATE_IDS = Object.keys(TEMPLATE_CATALOG) as TemplateId[];

export const DEFAULT_TEMPLATE_ID: TemplateId = 'modern';
