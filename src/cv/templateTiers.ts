import { TEMPLATE_CATALOG, TEMPLATE_IDS } from './templates';

export const FREE_TEMPLATE_IDS = TEMPLATE_IDS.filter(id => !TEMPLATE_CATALOG[id].isPremium);

export const PREMIUM_TEMPLATE_IDS = TEMPLATE_IDS.filter(id => TEMPLATE_CATALOG[id].isPremium);
