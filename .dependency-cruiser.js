export default {
  forbidden: [
    { name: 'no-circular-modules', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-unresolved-imports', severity: 'error', from: {}, to: { couldNotResolve: true } },
    {
      name: 'domain-is-pure',
      severity: 'error',
      from: { path: '^packages/domain/src/' },
      to: { pathNot: '^(packages/domain|node_modules/dinero\\.js)/' },
    },
    {
      name: 'contract-imports-no-app',
      severity: 'error',
      from: { path: '^packages/contract/' },
      to: { path: '^apps/' },
    },
    {
      name: 'source-imports-no-other-app-dev-or-test',
      severity: 'error',
      from: { path: '^apps/([^/]+)/(src/|index)' },
      to: { path: '^apps/', pathNot: '^apps/$1/(src|node_modules)/' },
    },
    {
      name: 'only-entry-points-import-adapters',
      severity: 'error',
      from: { path: '^apps/[^/]+/src/', pathNot: '/src/(adapters/|production-dependencies)' },
      to: { path: '^apps/[^/]+/src/adapters/' },
    },
    {
      name: 'only-routes-import-app-features',
      severity: 'error',
      from: { path: '^apps/mobile/src/', pathNot: '/src/(app|features)/' },
      to: { path: '^apps/mobile/src/features/' },
    },
    {
      name: 'screens-read-through-queries',
      severity: 'error',
      from: { path: '^apps/mobile/src/(app|features|components)/', pathNot: '/queries\\.ts$' },
      to: { path: '^apps/mobile/src/api/(hooks|use-api-client|use-server-file)' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/.*/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
