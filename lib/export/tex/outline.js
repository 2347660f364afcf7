// The space between items up to which nobody meant to leave room, in units.
const USUAL_SPACE = 40;
const PARAGRAPH_SPACE = 12;

// How far right of a list an item must start to belong to its last entry.
const LEAST_INDENT = 12;

/**
 * Joins the blocks of parts, `{x, y, height, blocks}` in reading order, into one
 * tree. Neighbouring lists become one, what is indented under an entry goes
 * into it, and room that was left stays as a gap.
 */
export function outlineOf(parts) {
  const top = [];
  const openLists = [];
  const current = () => openLists.at(-1)?.list.items.at(-1).blocks ?? top;

  function add(block, x) {
    const indent = () => x - (openLists.at(-1)?.x ?? -Infinity);
    while (indent() < -LEAST_INDENT) openLists.pop();
    const isLevel = indent() < LEAST_INDENT;
    if (isLevel && block.type === 'list') {
      openLists.at(-1).list.items.push(...block.items);
      return;
    }
    if (isLevel) openLists.pop();
    current().push(block);
    if (block.type === 'list') openLists.push({x, list: block});
  }

  let reach = parts[0].y;
  for (const {x, y, height, blocks} of parts) {
    if (y - reach > USUAL_SPACE)
      current().push({type: 'gap', height: y - reach - PARAGRAPH_SPACE});
    reach = Math.max(reach, y + height);
    blocks.forEach((block) => add(block, x));
  }
  return top;
}
