import * as yup from 'yup';

import * as rowValidators from '../api/rowValidators';

const ROW_VALIDATOR_BY_DATASET = {
  regions: rowValidators.validateRegion,
  'sigungu-boundaries': rowValidators.validateRegionBoundary,
  'dong-boundaries': rowValidators.validateRegionBoundary,
  'workplace-density': rowValidators.validateWorkplaceDensity,
  'subway-stations': rowValidators.validateSubwayStation,
  'complex-points': rowValidators.validateComplexPoint,
  'residence-stats': rowValidators.validateResidenceStat,
  'purchase-complexes': rowValidators.validateComplexSummary,
  'jeonse-complexes': rowValidators.validateComplexSummary,
  'complex-details': rowValidators.validateComplexDetail,
};

/** One yup test runs a generated validator over the rows; a yup schema per row takes seconds. */
function createRowsSchema(validateRow) {
  return yup
    .array()
    .required()
    .test('rows', (rows = [], { createError }) => {
      const rowIndex = rows.findIndex((row) => !validateRow(row));
      if (rowIndex === -1) return true;
      const [{ instancePath, message }] = validateRow.errors;
      return createError({ message: `rows[${rowIndex}]${instancePath} ${message}` });
    });
}

function isCompleteRegionTree(regions = []) {
  const codes = new Set(regions.map((region) => region.code));
  const hasAncestors = (region) =>
    region.level === 'sido' || (codes.has(region.parentCode) && codes.has(region.statRegionCode));
  return regions.length > 0 && regions.every(hasAncestors);
}

function createPayloadSchema(dataset) {
  const rowsSchema = createRowsSchema(ROW_VALIDATOR_BY_DATASET[dataset]);
  return yup.object({
    dataset: yup.string().required().oneOf([dataset]),
    refMonth: yup
      .string()
      .required()
      .matches(/^\d{4}-\d{2}$/),
    version: yup.string().required(),
    isSample: yup.boolean().required(),
    rows:
      dataset === 'regions'
        ? rowsSchema.test('tree', 'rows must form a complete region tree', isCompleteRegionTree)
        : rowsSchema,
  });
}

const metaSchema = createRowsSchema(rowValidators.validateDatasetMeta).min(1);

/** Parses the body of `/meta`. Throws if it is not valid. */
export function parseMetaPayload(text) {
  return { rows: metaSchema.validateSync(JSON.parse(text), { strict: true }) };
}

/** Parses the body of `/datasets/{dataset}`. Throws if it is not valid. */
export function parseDatasetPayload(dataset, text) {
  return createPayloadSchema(dataset).validateSync(JSON.parse(text), { strict: true });
}
