// Each month is that of the displayed payloads, which can be older than the month in /meta.
import { formatDate } from './format';

export const describeWorkerShareBasis = (refMonth) =>
  refMonth
    ? `비율은 ${formatDate(refMonth)} 거주 통계에서 수도권에 사는 직장인만으로 계산했습니다.`
    : '';

export const describePriceBasis = (refMonth) =>
  refMonth ? `중위가는 ${formatDate(refMonth)}까지 12개월간 신고된 거래 기준입니다.` : '';
