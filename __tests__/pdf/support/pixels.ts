export function getPixel({ data, width }, x, y) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [data[offset], data[offset + 1], data[offset + 2]];
}

/**
 * The `[left, top, right, bottom]` of the pixels in `area` for which `isInk(green)` holds, or `null`.
 * One channel is enough to tell ink from paper.
 */
export function findInkBounds({ data, width }, area, isInk) {
  const [left, top] = [Math.floor(area.left), Math.floor(area.top)];
  const xs = [];
  const ys = [];
  for (let y = top; y < area.bottom; y++) {
    for (let x = left; x < area.right; x++) {
      if (isInk(data[(y * width + x) * 4 + 1])) {
        xs.push(x);
        ys.push(y);
      }
    }
  }
  return xs.length > 0 ? [Math.min(...xs), ys[0], Math.max(...xs) + 1, ys.at(-1) + 1] : null;
}

function getLuminance(channels) {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of a `#rrggbb` colour and a pixel. */
export function getContrastRatio(color, pixel) {
  const luminances = [getLuminance([...Buffer.from(color.slice(1), 'hex')]), getLuminance(pixel)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
