import { landmarkEstimate } from './landmarks';
import { cheapestEnd, search, seedsOf, type Network, type Tree } from './search';
import type { Snap } from './shape';
import { alongEdge, reversed, sumOver, toEnd, wayToNode, type Way } from './way';

/** The cheapest way to a point in a tree that was grown from `from`. Null if the tree does not reach it. */
export function wayInTree(network: Network, tree: Tree, from: Snap, to: Snap): Way | null {
  const { graph, weights } = network;
  const end = cheapestEnd(tree, seedsOf(network, to));
  if (from.edge === to.edge) {
    const direct = alongEdge(from.edge, from.fraction, to.fraction);
    if (!end || weights[to.edge] === Infinity || sumOver(direct, weights) <= end.cost) return direct;
  }
  return end && wayToNode(graph, tree, from, end.node).concat(reversed(toEnd(graph, to, end.node)));
}

export async function fastestWay(network: Network, from: Snap, to: Snap): Promise<Way | null> {
  const tree = await search(network, {
    sources: seedsOf(network, from),
    goal: seedsOf(network, to),
    estimate: landmarkEstimate(network.graph, from, to),
  });
  return wayInTree(network, tree, from, to);
}
