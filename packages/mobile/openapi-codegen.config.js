/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
    schemaFile: '../api/openapi.json',
    apiFile: './src/state/api/baseApi.ts',
    apiImport: 'baseApi',
    outputFile: './src/state/api/endpoints.generated.ts',
    exportName: 'api',
    hooks: { queries: true, lazyQueries: true, mutations: true },
    encodePathParams: true,
    useUnknown: true,
    // Every query carries the one tag that refreshData() invalidates.
    endpointOverrides: [{ pattern: (_name, { verb }) => verb === 'get', providesTags: ['ServerData'] }],
};
