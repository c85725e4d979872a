import { asId, currentBranch, toMillis, type Fields } from '../core';
import { isFromUser } from './message';

interface Node {
  message: Fields;
  id: string;
  parent: string;
  time: number;
}

/** A message with no time stays beside the one before it. */
function toNodes(messages: Fields[]): Node[] {
  let time = 0;
  return messages.map((message, position) => {
    time = toMillis(message.created_at) ?? time;
    const id = asId(message.uuid) || `#${position}`;
    return { message, id, parent: asId(message.parent_message_uuid), time };
  });
}

/** Old exports are out of order, and give a prompt and its answer the very same time. */
function inTimeOrder(nodes: Node[]): Node[] {
  const seen = new Map<string, number>();
  return nodes
    .map(node => {
      const side = isFromUser(node.message) ? 0 : 1;
      const key = `${node.time} ${side}`;
      const turn = seen.get(key) ?? 0;
      seen.set(key, turn + 1);
      return { node, place: 2 * turn + side };
    })
    .sort((a, b) => a.node.time - b.node.time || a.place - b.place)
    .map(({ node }) => node);
}

/** A chat begun before parents were recorded has them only on its later messages. */
function unlinkedBefore(root: Node | undefined, nodes: Node[], parents: Set<string>): Node[] {
  if (!root || root.parent) return [];
  const unlinked = inTimeOrder(
    nodes.filter(node => node === root || (!node.parent && !parents.has(node.id)))
  );
  return unlinked.slice(0, unlinked.indexOf(root));
}

/** The messages that were on screen, in order, without edited prompts and retried answers. */
export function shownMessages(messages: Fields[], leafId: string): Fields[] {
  const nodes = toNodes(messages);
  const parents = new Set(nodes.map(node => node.parent));
  if (!nodes.some(node => parents.has(node.id)))
    return inTimeOrder(nodes).map(node => node.message);

  const branch = currentBranch(
    {
      nodes: new Map(nodes.map(node => [node.id, node])),
      parentOf: node => node.parent,
      timeOf: node => node.time,
    },
    [leafId]
  );
  return unlinkedBefore(branch[0], nodes, parents)
    .concat(branch)
    .map(node => node.message);
}
