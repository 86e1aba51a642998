import * as yup from 'yup';

import { BUILDING_TYPES, DEAL_TYPES, DEFAULT_BUDGET } from '../domain/budget';
import { MAX_COMPARED_NEIGHBOURHOODS } from '../domain/comparison';
import { FAR_THRESHOLD_M } from '../domain/distance';
import { AGE_BANDS, ALL_WORKERS, SEXES } from '../domain/residences';

/**
 * A field with a default may be absent from a stored record. Any other change to a record's
 * format needs a new version and a migration.
 */
export const RECORD_SCHEMA_VERSION = 1;

const requiredString = yup.string().required();
const requiredNumber = yup.number().required();
const optionalString = yup.string().nullable().default(null);
const optionalNumber = yup.number().nullable().default(null);
const optionalFlag = yup.boolean().default(false);
const regionCodes = yup.array(requiredString).max(MAX_COMPARED_NEIGHBOURHOODS).required();
const priceRange = yup.object({ minPriceManwon: requiredNumber, maxPriceManwon: requiredNumber });

const workplaceProfile = yup
  .object({
    sidoCode: requiredString,
    sigunguCode: requiredString,
    dongCode: optionalString,
    station: yup
      .object({ name: requiredString, lat: requiredNumber, lng: requiredNumber })
      .nullable()
      .default(null),
    updatedAt: requiredString,
  })
  .nullable();

export const RECORD_SCHEMAS = {
  workplace: workplaceProfile,
  secondWorkplace: workplaceProfile,
  budget: yup.object({
    dealType: requiredString.oneOf(DEAL_TYPES),
    priceRanges: yup.object({ purchase: priceRange, jeonse: priceRange }),
    types: yup.array(requiredString.oneOf(BUILDING_TYPES)).min(1).required(),
    minAreaM2: optionalNumber,
    maxAreaM2: optionalNumber,
    maxSubwayDistanceM: optionalNumber,
    excludesRenewals: optionalFlag,
    matchesAnySize: optionalFlag,
  }),
  homeFilter: yup.object({
    ageBand: requiredString.oneOf(['all', ...AGE_BANDS]),
    sex: requiredString.oneOf(['all', ...SEXES]),
    isBudgetOnly: optionalFlag,
  }),
  favourites: yup.array(
    yup.object({ complexId: requiredString, name: requiredString, addedAt: requiredString }),
  ),
  comparisonSets: yup.array(
    yup.object({
      id: requiredString,
      name: requiredString,
      regionCodes: regionCodes.min(1),
      createdAt: requiredString,
    }),
  ),
  settings: yup.object({
    farThresholdM: requiredNumber.min(FAR_THRESHOLD_M.min).max(FAR_THRESHOLD_M.max),
    analyticsEnabled: yup.boolean().required(),
    disclaimerAcceptedAt: optionalString,
    compareDraft: regionCodes,
  }),
};

export const DEFAULT_RECORDS = {
  workplace: null,
  secondWorkplace: null,
  budget: DEFAULT_BUDGET,
  homeFilter: { ...ALL_WORKERS, isBudgetOnly: false },
  favourites: [],
  comparisonSets: [],
  settings: {
    farThresholdM: FAR_THRESHOLD_M.default,
    analyticsEnabled: true,
    disclaimerAcceptedAt: null,
    compareDraft: [],
  },
};
