const TESTS = '\\.test\\.tsx?$';
const APP = '^src/(app/|shell/|start\\.tsx$)';

const folders = (...names) => `^src/(${names.join('|')})/`;

/** Within src/, a layer imports only itself and what is listed for it. */
const layer = (name, path, ...allowed) => ({
  name: `${name}-imports-one-way`,
  comment: 'app → features → widgets → state → data → ports → domain',
  from: { path, pathNot: TESTS },
  to: { path: '^src/', pathNot: [path, ...allowed] },
});

const rules = [
  layer('app', APP, folders('features', 'widgets', 'ui', 'state', 'data', 'ports', 'domain')),
  layer(
    'features',
    folders('features'),
    folders('widgets', 'ui', 'state', 'data', 'ports', 'domain'),
  ),
  layer('widgets', folders('widgets'), folders('ui', 'state', 'data', 'ports', 'domain')),
  layer('state', folders('state'), folders('data', 'ports', 'domain')),
  layer('data', folders('data'), folders('ports', 'domain')),
  layer('ports', folders('ports'), folders('domain')),
  layer('domain', folders('domain')),
  layer('ui', folders('ui'), folders('domain')),
  layer(
    'platform',
    folders('platform'),
    folders('data', 'ports', 'domain'),
    '^src/state/services\\.ts$',
  ),
  {
    name: 'every-module-has-a-layer',
    from: {},
    to: {
      path: '^src/',
      pathNot: [
        APP,
        folders('features', 'widgets', 'ui', 'state', 'data', 'ports', 'domain', 'platform'),
      ],
    },
  },
  {
    name: 'features-stay-apart',
    comment: 'What two features share moves down a layer.',
    from: { path: '^src/features/([^/]+)/' },
    to: { path: '^src/features/', pathNot: '^src/features/$1/' },
  },
  {
    name: 'ui-knows-only-domain-types',
    from: { path: folders('ui'), pathNot: TESTS },
    to: {
      path: folders('domain'),
      dependencyTypesNot: ['type-only'],
    },
  },
  {
    name: 'domain-is-pure',
    comment: 'The rules know no React, SQL or device.',
    from: { path: folders('domain'), pathNot: TESTS },
    to: { path: 'node_modules/', pathNot: 'node_modules/(valibot|htmlparser2|nanoid)/' },
  },
  {
    name: 'app-ships-no-tooling',
    comment: 'Stand-ins are handed in by the dev entry point or by a test.',
    from: { path: '^(src/|index\\.ts$)', pathNot: TESTS },
    to: { path: '^(dev|test|e2e|tools)/' },
  },
  { name: 'tests-are-not-imported', from: {}, to: { path: TESTS } },
  { name: 'no-cycles', from: {}, to: { circular: true } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(\\.expo|dist|public)/' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
