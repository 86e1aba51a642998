// Generates src/api/ from server/openapi.json: JSDoc types and one validator per row schema.
import { mkdir, readFile, writeFile } from 'node:fs/promises';

import Ajv2020 from 'ajv/dist/2020.js';
import standaloneCode from 'ajv/dist/standalone/index.js';
import openapiTS, { astToString } from 'openapi-typescript';

const OUTPUT_DIRECTORY = 'src/api';
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';
const ROW_SCHEMA_NAMES = [
  'ComplexDetail',
  'ComplexPoint',
  'ComplexSummary',
  'DatasetMeta',
  'Region',
  'RegionBoundary',
  'ResidenceStat',
  'SubwayStation',
  'WorkplaceDensity',
];

function generateRowValidators({ components }) {
  const ajv = new Ajv2020({
    code: { source: true, esm: true },
    strictSchema: false,
    validateFormats: false,
  });
  ajv.addSchema({ components }, 'openapi');
  const schemaRefByExportName = Object.fromEntries(
    ROW_SCHEMA_NAMES.map((name) => [`validate${name}`, `openapi#/components/schemas/${name}`]),
  );
  return `${standaloneCode(ajv, schemaRefByExportName)}\n`;
}

const openapi = JSON.parse(await readFile('server/openapi.json', 'utf8'));
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(`${OUTPUT_DIRECTORY}/rowValidators.js`, HEADER + generateRowValidators(openapi));
await writeFile(`${OUTPUT_DIRECTORY}/schema.d.ts`, HEADER + astToString(await openapiTS(openapi)));
