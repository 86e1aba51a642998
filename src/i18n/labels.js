export const APP_NAME = '출근동네';
export const TAGLINE = '같은 지역 직장인은 어디에 살까?';
export const MISSING_VALUE = '—';

export const DEAL_TYPE_LABELS = { purchase: '매매', jeonse: '전세' };

export const BUILDING_TYPE_LABELS = { apartment: '아파트', villa: '빌라', officetel: '오피스텔' };

export const AGE_BAND_LABELS = {
  all: '전체',
  20: '20대',
  30: '30대',
  40: '40대',
  50: '50대',
  '60+': '60대+',
};

export const SEX_LABELS = { all: '전체', M: '남성', F: '여성' };

export const SORT_ORDER_LABELS = {
  price: '가격순',
  workplaceDistance: '직장 가까운 순',
  subwayDistance: '역 가까운 순',
};

export const RETRY_LABEL = '다시 시도';
export const UNKNOWN_REGION_LABEL = '찾을 수 없는 지역';
export const SAME_AS_WORKPLACE_LABEL = '직장과 같은 지역';
export const SAMPLE_DATA_MESSAGE = '예시 데이터입니다. 실제 통계나 거래가 아닙니다.';
export const NO_DATA_MESSAGE = '데이터를 불러올 수 없습니다';
export const PARTITION_UNAVAILABLE_MESSAGE = '아직 내려받지 않은 지역입니다';
export const REMOVED_COMPLEX_MESSAGE = '최신 데이터에서 찾을 수 없는 단지입니다';

/** Pairs each of `values` with its label, as controls expect their options. */
export const toOptions = (values, labels) =>
  values.map((value) => ({ value, label: labels[value] }));
