/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'generatedApi',
  hooks: true,
  useUnknown: true,
  endpointOverrides: [
    {
      pattern: /.*/,
      // The base query adds the headers of the current session.
      parameterFilter: (_name, parameter) => parameter.in !== 'header',
    },
  ],
};
