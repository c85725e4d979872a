/** A chat with its edits and retries, where each message names the one before it. */
export interface MessageTree<Node> {
  nodes: ReadonlyMap<string, Node>;
  parentOf(node: Node): string;
  timeOf(node: Node): number | undefined;
}

/** The later node wins a tie. Where the links loop there is no leaf, and any node will do. */
function newestLeaf<Node>({ nodes, parentOf, timeOf }: MessageTree<Node>): string {
  const parents = new Set(Array.from(nodes.values(), parentOf));
  const leaves = Array.from(nodes).filter(([id]) => !parents.has(id));
  let newest = { id: '', time: 0 };
  for (const [id, node] of leaves.length > 0 ? leaves : nodes) {
    const time = timeOf(node) ?? 0;
    if (time >= newest.time) newest = { id, time };
  }
  return newest.id;
}

/**
 * The branch that was on screen, from its first message. It ends at the first of `leafIds` that
 * exists, else at the newest leaf, and begins where a parent is missing or comes round again.
 */
export function currentBranch<Node>(tree: MessageTree<Node>, leafIds: string[] = []): Node[] {
  const branch = new Set<Node>();
  let node = tree.nodes.get(leafIds.find(id => tree.nodes.has(id)) ?? newestLeaf(tree));
  while (node !== undefined && !branch.has(node)) {
    branch.add(node);
    node = tree.nodes.get(tree.parentOf(node));
  }
  return Array.from(branch).reverse();
}
