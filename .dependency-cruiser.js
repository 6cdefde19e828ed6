// The import rules. docs/architecture.md gives the reasons.

/** Lowest first. A feature imports only from the levels below its own. */
const appLevels = [
  ['auth'],
  ['library'],
  ['importing', 'dating', 'stories'],
  ['timeline'],
  ['campfires', 'insight', 'settings'],
];
const serverLevels = [
  ['accounts'],
  ['photos'],
  ['campfires', 'reflections', 'export', 'backup'],
  ['erasure'],
];

// Tests and their support may set up any part of their own package.
const tests = '\\.test\\.tsx?$';

function forbid(name, from, to) {
  return { name, severity: 'error', from: { path: from, pathNot: tests }, to };
}

function featureRules(root, levels) {
  const folders = (names) => `^${root}/src/features/(${names.join('|')})/`;
  return levels.flatMap((level, index) =>
    level.map((feature) =>
      forbid(`${root}-${feature}-imports-only-lower-features`, folders([feature]), {
        path: `^${root}/src/features/`,
        pathNot: folders([feature, ...levels.slice(0, index).flat()]),
      }),
    ),
  );
}

export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbid('imports-resolve', '^(core|server|app)/', { couldNotResolve: true }),
    forbid('core-stands-alone', '^core/', { path: '^(app|server)/|node_modules/(react|expo)' }),
    forbid('core-has-no-io', '^core/src/', { dependencyTypes: ['core'] }),
    forbid('app-never-imports-server', '^app/', { path: '^server/' }),
    forbid('server-never-imports-app', '^server/', { path: '^app/' }),
    forbid('shared-parts-know-no-feature', '^app/src/(components|platform|lib|locales)/', {
      path: '^app/src/(features|navigation)/',
    }),
    forbid('features-know-no-navigator', '^app/src/features/', { path: '^app/src/navigation/' }),
    forbid('infra-knows-no-feature', '^server/src/(infra|http)/', {
      path: '^server/src/(features|cli)/',
    }),
    ...featureRules('app', appLevels),
    ...featureRules('server', serverLevels),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'scripts/lib/import-aliases.js' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
