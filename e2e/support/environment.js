const HAS_REAL_DATA = Boolean(process.env.SOURCE_DATA_DIRECTORY);
const DATA_KIND = HAS_REAL_DATA ? 'real' : 'sample';

module.exports = {
  API_PORT: 8101,
  DATABASE_NAME: `chulgeun_e2e_${DATA_KIND}`,
  DATA_KIND,
  HAS_REAL_DATA,
  PREVIEW_PORT: 8102,
  STOPPABLE_API_PORT: 8103,
};
