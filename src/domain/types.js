/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {Schemas['ComplexDetail']} ComplexDetail
 * @typedef {Schemas['ComplexPoint']} ComplexPoint
 * @typedef {Schemas['ComplexSummary']} ComplexSummary
 * @typedef {Schemas['Region']} Region
 * @typedef {Schemas['RegionBoundary']} RegionBoundary
 * @typedef {Schemas['ResidenceStat']} ResidenceStat
 * @typedef {Schemas['SubwayStation']} SubwayStation
 * @typedef {Schemas['Transaction']} Transaction
 * @typedef {Schemas['WorkplaceDensity']} WorkplaceDensity
 */
export {};
