import { asId, currentBranch, toMillis, type Fields } from '../core';
import { isFromUser } from './message';

const ROOT_PARENT_ID = '00000000-0000-4000-8000-000000000000';

interface Node {
  message: Fields;
  id: string;
  parent: string;
  time: number | undefined;
}

function toNodes(messages: Fields[]): Node[] {
  return messages.map((message, index) => ({
    message,
    id: asId(message.uuid) || `#${index}`,
    parent: asId(message.parent_message_uuid),
    time: toMillis(message.created_at),
  }));
}

/**
 * Old exports are out of order, and give a prompt and its answer the same time. Messages that
 * share a time alternate, starting with a prompt. If any time is missing, the file's order stays.
 */
function sortByTime(nodes: Node[]): Node[] {
  if (nodes.some(node => node.time === undefined)) return nodes;
  const countsByTimeAndSender = new Map<string, number>();
  return nodes
    .map(node => {
      const senderRank = isFromUser(node.message) ? 0 : 1;
      const key = `${node.time} ${senderRank}`;
      const turnIndex = countsByTimeAndSender.get(key) ?? 0;
      countsByTimeAndSender.set(key, turnIndex + 1);
      return { node, time: node.time ?? 0, rank: 2 * turnIndex + senderRank };
    })
    .sort((a, b) => a.time - b.time || a.rank - b.rank)
    .map(({ node }) => node);
}

/** A chat begun before parents were recorded has them only on its later messages. */
function findUnlinkedPredecessors(
  root: Node | undefined,
  nodes: Node[],
  parents: Set<string>
): Node[] {
  if (!root || root.parent) return [];
  const unlinked = sortByTime(
    nodes.filter(node => node === root || (!node.parent && !parents.has(node.id)))
  );
  return unlinked.slice(0, unlinked.indexOf(root));
}

/** Links the children of a message that the export lacks to the message before the first of them. */
function relinkOrphans(nodes: Node[], nodesById: Map<string, Node>): void {
  const isOrphan = ({ parent }: Node): boolean =>
    parent !== '' && parent !== ROOT_PARENT_ID && !nodesById.has(parent);
  if (!nodes.some(isOrphan)) return;

  const substitutesByMissingId = new Map<string, string>();
  let previousId = ROOT_PARENT_ID;
  for (const node of sortByTime(nodes)) {
    if (isOrphan(node)) {
      const substituteId = substitutesByMissingId.get(node.parent) ?? previousId;
      substitutesByMissingId.set(node.parent, substituteId);
      node.parent = substituteId;
    }
    previousId = node.id;
  }
}

/** The messages that were on screen, in order, without edited prompts and retried answers. */
export function selectVisibleMessages(messages: Fields[], leafId: string): Fields[] {
  const nodes = toNodes(messages);
  const parents = new Set(nodes.map(node => node.parent));
  if (!nodes.some(node => parents.has(node.id))) return sortByTime(nodes).map(node => node.message);

  const nodesById = new Map(nodes.map(node => [node.id, node]));
  relinkOrphans(nodes, nodesById);
  const branch = currentBranch(
    {
      nodes: nodesById,
      parentOf: node => node.parent,
      timeOf: node => node.time,
    },
    [leafId]
  );
  return findUnlinkedPredecessors(branch[0], nodes, parents)
    .concat(branch)
    .map(node => node.message);
}
