const TEST = '\\.test\\.tsx?$';

/** The folders of lib/, as docs/architecture.md lists them. Each may import only from the rows below its own. */
const LAYERS = [
  ['app'],
  ['device'],
  ['hike'],
  ['sharing'],
  ['directions'],
  ['quest', 'explore'],
  ['planner', 'unlock'],
  ['settings', 'tiles'],
  ['itinerary'],
  ['search', 'position'],
  ['discovery'],
  ['places'],
  ['roads'],
  ['storage'],
  ['format', 'theme'],
  ['geo'],
  ['time'],
];
const PURE = LAYERS.slice(LAYERS.findIndex((layer) => layer.includes('itinerary'))).flat();

const inLib = (folders) => `^lib/(${folders.join('|')})/`;
const outside = (folders) => `^lib/(?!(${folders.join('|')})/)`;

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TEST },
  to: { path: to },
});

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    forbid('screens-do-not-import-routes', '^components/', '^app/'),
    forbid('logic-does-not-import-screens', '^lib/', '^(app|components)/'),
    forbid(
      'the-app-does-not-import-its-tools',
      '^(app|components|lib)/',
      '^(scripts|testing|e2e|bench|field)/',
    ),
    ...LAYERS.flatMap((layer, index) =>
      layer.map((folder) =>
        forbid(
          `${folder}-imports-downwards`,
          inLib([folder]),
          outside([folder, ...LAYERS.slice(index + 1).flat()]),
        ),
      ),
    ),
    forbid('every-folder-has-a-layer', '^(app|components|lib)/', outside(LAYERS.flat())),
    forbid('the-core-runs-without-react', inLib(PURE), 'node_modules/(react|@react-native|expo)'),
  ],
  options: {
    tsPreCompilationDeps: true,
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
