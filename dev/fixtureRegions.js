import { createRegion } from './fixtureRows';

const GROUP_CODE = '4159000000';

const SIDOS = [
  ['1100000000', '서울특별시'],
  ['4100000000', '경기도'],
  ['2800000000', '인천광역시'],
];

const DISTRICTS = [
  ['1168000000', '강남구', 37.497, 127.063],
  ['1171000000', '송파구', 37.506, 127.115],
  ['1162000000', '관악구', 37.467, 126.945],
  ['1165000000', '서초구', 37.473, 127.031],
  ['1121500000', '광진구', 37.547, 127.086],
  ['1120000000', '성동구', 37.551, 127.041],
  ['1159000000', '동작구', 37.499, 126.952],
  ['4113500000', '성남시 분당구', 37.379, 127.106],
  ['1156000000', '영등포구', 37.522, 126.91],
  ['1138000000', '은평구', 37.619, 126.927],
  ['2818500000', '연수구', 37.39, 126.65],
  ['4159700000', '화성시 동탄구', 37.19, 127.1],
  ['4159500000', '화성시 병점구', 37.21, 127.03],
];

const DONGS = [
  ['1168010100', '역삼동', 37.5, 127.039],
  ['1168010700', '신사동', 37.523, 127.026],
  ['1138010900', '신사동', 37.595, 126.908],
  ['1162010100', '봉천동', 37.478, 126.953],
  ['1162010200', '신림동', 37.461, 126.935],
  ['1156011000', '여의도동', 37.526, 126.925],
  ['4159711500', '여울동', 37.2, 127.094],
];

const getAncestorCode = (code, digitCount) => code.slice(0, digitCount).padEnd(10, '0');

const createChildRegion = (level, [code, nameKo, centroidLat, centroidLng]) =>
  createRegion({
    code,
    level,
    nameKo,
    centroidLat,
    centroidLng,
    parentCode: getAncestorCode(code, level === 'dong' ? 5 : 2),
    statRegionCode: code.startsWith('4159') ? GROUP_CODE : getAncestorCode(code, 5),
  });

export const FIXTURE_REGIONS = [
  ...SIDOS.map(([code, nameKo]) =>
    createRegion({ code, nameKo, level: 'sido', parentCode: null, statRegionCode: null }),
  ),
  ...DISTRICTS.map((fields) => createChildRegion('sigungu', fields)),
  createRegion({
    code: GROUP_CODE,
    level: 'sigungu-group',
    nameKo: '화성시',
    parentCode: '4100000000',
    centroidLat: 37.17,
    centroidLng: 126.88,
  }),
  ...DONGS.map((fields) => createChildRegion('dong', fields)),
];

/** The code of the first fixture region with `name`. */
export const getRegionCode = (name) => FIXTURE_REGIONS.find(({ nameKo }) => nameKo === name).code;
