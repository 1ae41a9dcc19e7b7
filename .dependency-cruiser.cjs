const APP = '^mobile/src/'
const TESTS = '\\.test\\.tsx?$|/testing/'

/** A layer imports from itself and from those after it. */
const LAYERS = ['features', 'components|stores', 'content|i18n', 'services', 'generated']

/** So does a feature. One that is not listed here can't be imported by another. */
const FEATURES = [
  'shell',
  'games',
  'settings',
  'learn',
  'worksheets',
  'session',
  'result',
  'profiles',
  'rewards',
  'launch',
  'gate',
  'teaching',
  'guide',
]

const forbid = (name, from, to) => ({ name, severity: 'error', from: { pathNot: TESTS, ...from }, to })

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      forbid(
        `${layer.replace('|', '-and-')}-import-downwards`,
        { path: `${APP}(${layer})/` },
        { path: `${APP}(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    forbid('stores-draw-nothing', { path: `${APP}stores/` }, { path: `${APP}components/` }),
    forbid(
      'routes-hand-over-to-features',
      { path: '^mobile/app/' },
      { pathNot: `${APP}(features/|components/GoHome)` },
    ),
    ...FEATURES.map((feature, index) =>
      forbid(
        'no-two-features-import-each-other',
        { path: `${APP}features/${feature}/` },
        { path: `${APP}features/`, pathNot: `${APP}features/(${FEATURES.slice(index).join('|')})/` },
      ),
    ),
    forbid('nothing-imports-a-route', {}, { path: '^mobile/app/' }),
    forbid('packages-stand-alone', { path: '^packages/' }, { path: '^mobile/' }),
    forbid(
      'packages-know-no-react',
      { path: '^packages/' },
      { path: 'node_modules/@?(react|expo|zustand|nativewind)' },
    ),
    forbid(
      'the-app-ships-no-tool-or-test',
      {},
      { path: `^(bin|e2e|tools)/|${TESTS}`, pathNot: 'node_modules' },
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    // An import that isn't found would slip past every rule above.
    forbid('every-import-is-found', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^mobile/assets/|^mobile/src/generated/.+/' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'tools/build/aliases.cjs' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      mainFields: ['main', 'module'],
    },
  },
}
