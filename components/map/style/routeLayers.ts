import { COLORS, type Scheme } from '@/lib/theme/colors';
import { MAP_COLORS, PIN_COLORS } from '@/lib/theme/mapColors';

import { byZoom, line, MARK, where, type Layer } from './layer';

/** The app's areas and lines. */
export function routeLayers(scheme: Scheme): Layer[] {
  const colors = MAP_COLORS[scheme];
  const { clayInk, ink } = COLORS[scheme];
  const area = (source: string): Layer[] => [
    { id: `${source}-wash`, source, type: 'fill', paint: { 'fill-color': clayInk, 'fill-opacity': 0.05 } },
    line(source, { source }, clayInk, 1.5, { 'line-opacity': 0.85 }),
  ];
  const cased = (
    id: string,
    from: Parameters<typeof line>[1],
    width: number,
    color: string,
    edge: string,
  ) => [
    line(`${id}-edge`, from, edge, byZoom({ 2: 0.7 * width + 2, 8: width + 2.6 })),
    line(id, from, color, byZoom({ 2: 0.7 * width, 8: width })),
  ];
  const routes = (role: string) => ({ source: 'routes', filter: where('role', role) });
  return [
    ...area('outlinedState'),
    ...area('ring'),
    line('gaps', { source: 'gaps' }, ink, 2.2, { 'line-dasharray': [1, 2.4], 'line-opacity': 0.8 }),
    ...cased('otherRoutes', routes('other'), 3.8, colors.otherRoute, colors.otherRouteEdge),
    ...cased('chosenRoute', routes('chosen'), 5, PIN_COLORS.route, colors.routeEdge),
    ...cased('drive', { source: 'drive' }, 5, PIN_COLORS.route, colors.routeEdge),
    ...cased('track', { source: 'track' }, 4, PIN_COLORS.route, colors.routeEdge),
    {
      id: 'trailhead',
      source: 'track',
      type: 'circle',
      filter: where('kind', 'trailhead'),
      paint: MARK,
    },
  ];
}
