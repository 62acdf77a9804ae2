const TEST_FILE_PATTERN = '\\.test\\.tsx?$';

function forbidImports(name, fromPath, toPath, toPathNot) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath },
    to: { path: toPath, ...(toPathNot && { pathNot: toPathNot }) },
  };
}

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    {
      name: 'no-circular-imports',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },

    // Imports point one way: tests -> dev -> apps -> packages.
    forbidImports('packages-import-only-packages', '^packages/', '^(apps|dev|tests)/'),
    forbidImports('apps-import-no-dev-code', '^apps/', '^(dev|tests)/'),
    forbidImports('apps-import-no-other-app', '^apps/([^/]+)/', '^apps/', '^apps/$1/'),
    forbidImports('dev-imports-no-tests', '^dev/', '^tests/'),
    forbidImports('nothing-imports-a-test', '.', TEST_FILE_PATTERN),

    forbidImports('ui-imports-no-domain', '^packages/ui-', '^packages/(api-client|contracts)/'),
    forbidImports(
      'only-entry-points-import-adapters',
      '^apps/[^/]+/(app|src/(common|features|modules|ports))/',
      '^apps/[^/]+/src/adapters/',
    ),
    forbidImports(
      'doors-import-neither-passes-nor-calls',
      '^apps/api/src/modules/doors/',
      '^apps/api/src/modules/(calls|passes)/',
    ),
  ],
  options: {
    includeOnly: '^(apps|packages|dev|tests)/',
    exclude: '/(node_modules|dist|out|\\.next|\\.expo)/|^(apps|dev)/mobile/(android|ios)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
    skipAnalysisNotInRules: true,
  },
};
