const TEST = '\\.test\\.tsx?$';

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
    forbid('foundations-import-nothing-above', '^lib/(geo|time|storage)/', '^lib/(?!(geo|time|storage)/)'),
    forbid(
      'places-do-not-know-their-users',
      '^lib/(places|discovery)/',
      '^lib/(app|device|explore|hike|quest|settings|unlock)/',
    ),
    forbid(
      'the-core-runs-without-react',
      '^lib/(geo|format|theme|time|storage|places|discovery)/',
      'node_modules/(react|@react-native|expo)',
    ),
  ],
  options: {
    tsPreCompilationDeps: true,
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
