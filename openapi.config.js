// The base query adds the headers of the current session.
const parameterFilter = (_name, parameter) => parameter.in !== 'header';

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'generatedApi',
  prettierConfigFile: './.prettierrc.js',
  hooks: true,
  useUnknown: true,
  // The first matching entry applies. src/api/baseApi.ts explains the tags.
  endpointOverrides: [
    {
      pattern: 'getAccount',
      parameterFilter,
      providesTags: ['ServerData', 'Account'],
    },
    {
      pattern: (_name, {verb}) => verb === 'get',
      parameterFilter,
      providesTags: ['ServerData'],
    },
    {pattern: /.*/, parameterFilter, invalidatesTags: ['ServerData']},
  ],
};
