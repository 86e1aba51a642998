/** What Data Sources says about each topic. Credits and months come from `dataset`'s meta. */
export const DATA_SOURCE_TOPICS = [
  {
    dataset: 'residence-stats',
    icon: 'people-outline',
    title: '직장인 거주 통계',
    limits: [
      '15~59세 국민연금 가입자를 시·군·구 단위로 집계해 해마다 공개하는 자료입니다. 동별 인원은 알 수 없습니다.',
      '비율은 수도권에 사는 가입자만으로 계산합니다.',
      '3명 미만인 항목은 공개되지 않아 실제 인원보다 적을 수 있습니다.',
      '통계 이후에 나뉘거나 합쳐진 구는 한 지역으로 묶어 보여 드립니다.',
    ],
  },
  {
    dataset: 'complex-details',
    icon: 'receipt-outline',
    title: '실거래가와 단지 정보',
    limits: [
      '아파트, 빌라(연립·다세대), 오피스텔의 매매와 전세만 다룹니다. 월세와 단독·다가구 주택은 포함하지 않습니다.',
      '중위가는 기준월까지 12개월간의 거래에서 해제된 거래를 빼고 계산합니다.',
      '최근 거래는 뒤늦게 신고되거나 해제될 수 있습니다.',
      '위치를 찾지 못한 단지의 거리와 오피스텔의 세대수는 —로 표시합니다.',
    ],
  },
  {
    dataset: 'workplace-density',
    icon: 'business-outline',
    title: '직장 밀집도',
    limits: [
      '국민연금 가입 사업장의 주소를 기준으로 합니다. 본사가 전 직원을 신고한 곳은 실제보다 높게 나타납니다.',
    ],
  },
  {
    dataset: 'subway-stations',
    icon: 'train-outline',
    title: '지하철역과 거리',
    limits: [
      '모든 거리는 직선거리입니다. 실제로 걷는 거리나 통근 시간과 다릅니다.',
      '5 km 안에 역이나 정류장이 없으면 —로 표시합니다.',
    ],
  },
  {
    dataset: 'regions',
    icon: 'map-outline',
    title: '행정구역과 경계',
    limits: ['동은 법정동 기준이어서 주민센터의 행정동 이름과 다를 수 있습니다.'],
  },
];
