const ICON_PATHS = {
  check: 'M5 12.5 10 17.5 19 7',
  page: 'M7 3h7l5 5v11a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM14 3v5h5M9 13h6M9 17h4',
  photo:
    'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7a3 3 0 1 0 0 6 3 3 0 0 0 0-6zM6 18.5c1.2-1.7 3.4-2.5 6-2.5s4.8.8 6 2.5',
  key: 'M15.5 4a4.5 4.5 0 1 0 0 9 4.5 4.5 0 0 0 0-9zM12.3 11.7 4 20M6 18l2 2M9 15l2 2',
};

export function renderIcon(name: keyof typeof ICON_PATHS): string {
  return `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`;
}

/** The app icon, as in assets/icon/mark.json. */
export const LOGO = `<svg class="logo" viewBox="0 0 100 100" aria-hidden="true"><rect width="100" height="100" rx="24"/><path d="M34 21 H55.5 Q57.6 21 59 22.5 L70.5 34 Q72 35.4 72 37.5 V73 A6 6 0 0 1 66 79 H34 A6 6 0 0 1 28 73 V27 A6 6 0 0 1 34 21 Z M38.2 44.3 A2.2 2.2 0 0 0 38.2 48.7 H61.8 A2.2 2.2 0 0 0 61.8 44.3 Z M38.2 53.8 A2.2 2.2 0 0 0 38.2 58.2 H61.8 A2.2 2.2 0 0 0 61.8 53.8 Z M38.2 63.3 A2.2 2.2 0 0 0 38.2 67.7 H52 A2.2 2.2 0 0 0 52 63.3 Z"/></svg>`;
