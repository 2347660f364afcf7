const SOURCE_FIELDS = {formula: 'latex', text: 'markdown', figure: 'caption'};

/** The text that the user edits in the preview. */
export const blockSource = (block) => block[SOURCE_FIELDS[block.kind]];

export const editBlock = (block, source) => ({
  ...block,
  [SOURCE_FIELDS[block.kind]]: source,
  repairs: [],
  doubts: [],
});

/** Undoes a block's repairs. What was in doubt still is. */
export const keepOriginal = (block) => ({
  ...editBlock(block, block.original),
  doubts: block.doubts,
});
