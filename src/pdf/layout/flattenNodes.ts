import type { LayoutNode } from './box';
import type { PageItem, Tag } from './page';

/** Maps the coordinates of a group to those of the page. */
interface Frame {
  x: number;
  y: number;
  scale: number;
  tags: readonly Tag[];
}

function transformItem(item: PageItem, frame: Frame): PageItem {
  const { scale, tags } = frame;
  if (item.kind === 'shape') {
    const path = item.path.map(({ command, coordinates }) => ({
      command,
      coordinates: coordinates.map(
        (value, index) => (index % 2 ? frame.y : frame.x) + value * scale,
      ),
    }));
    return { kind: 'shape', path, paint: item.paint };
  }
  const x = frame.x + item.x * scale;
  const y = frame.y + item.y * scale;
  return item.kind === 'photo'
    ? { ...item, x, y, tags, diameter: item.diameter * scale }
    : { ...item, x, y, tags, width: item.width * scale, size: item.size * scale };
}

function collectItems(nodes: LayoutNode[], frame: Frame, items: PageItem[]): void {
  for (const node of nodes) {
    if (node.kind === 'group') {
      const groupFrame = {
        x: frame.x + node.x * frame.scale,
        y: frame.y + node.y * frame.scale,
        scale: frame.scale * node.scale,
        tags: node.tag ? [...frame.tags, node.tag] : frame.tags,
      };
      collectItems(node.nodes, groupFrame, items);
    } else {
      items.push(transformItem(node, frame));
    }
  }
}

/** Resolves nested groups to items in page coordinates, each with the tags that enclose it. */
export function flattenNodes(nodes: LayoutNode[]): PageItem[] {
  const items: PageItem[] = [];
  collectItems(nodes, { x: 0, y: 0, scale: 1, tags: [] }, items);
  return items;
}
