import type { TextStyle } from '../../layout/text';
import type { Column, ListStyle, Template } from '../template';

const SIZE_SCALE = 0.95;
const LINE_HEIGHT_SCALE = 0.91;
/** Type of this size or smaller only loses leading. */
const MIN_SIZE = 9.5;

function condenseStyle(style: TextStyle): TextStyle {
  const size = Math.max(style.size * SIZE_SCALE, Math.min(style.size, MIN_SIZE));
  return { ...style, size, lineHeight: style.lineHeight * LINE_HEIGHT_SCALE };
}

function condenseList(list: ListStyle): ListStyle {
  return { ...list, style: list.style && condenseStyle(list.style) };
}

function condenseColumn<C extends Column>(column: C): C {
  return {
    ...column,
    body: condenseStyle(column.body),
    title: condenseStyle(column.title),
    subtitle: condenseStyle(column.subtitle),
    link: condenseStyle(column.link),
    lead: column.lead && condenseStyle(column.lead),
    dates: { ...column.dates, style: condenseStyle(column.dates.style) },
    skills: condenseList(column.skills),
    languages: condenseList(column.languages),
  };
}

/** The same look, set slightly tighter. The header and the headings keep their size. */
export function condenseTemplate(template: Template): Template {
  return {
    ...template,
    main: condenseColumn(template.main),
    sidebar: template.sidebar && condenseColumn(template.sidebar),
  };
}
