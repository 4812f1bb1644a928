import { screen } from '@testing-library/react-native/pure';

/** Returns the strings under `node` whose parent is not a `Text`. */
function listBareText(node, parentType = 'root') {
  if (node === null) return [];
  if (Array.isArray(node))
    return node.flatMap((child) => listBareText(child, parentType));
  if (typeof node !== 'string') return listBareText(node.children, node.type);
  return parentType === 'Text' ? [] : [`"${node}" in ${parentType}`];
}

/** A phone refuses a string outside `Text`, which the test renderer and a browser accept. */
export function assertNoBareText() {
  if (screen.isDetached) return;
  const texts = listBareText(screen.toJSON());
  if (texts.length > 0) {
    throw new Error(`Strings are rendered outside Text: ${texts.join(', ')}`);
  }
}
