import { formatDate } from './format';

export const formatResidenceMonth = (metaByDataset) =>
  formatDate(metaByDataset['residence-stats']?.refMonth);

export const formatTransactionMonth = (metaByDataset) =>
  formatDate(metaByDataset['complex-details']?.refMonth);

export function describeWorkerShareBasis(metaByDataset) {
  const source = metaByDataset['residence-stats']?.isSample ? '예시 통계' : '국민연금 가입자 통계';
  return `비율은 ${formatResidenceMonth(metaByDataset)} ${source}에서 수도권에 사는 직장인만으로 계산했습니다.`;
}

export const describePriceBasis = (metaByDataset) =>
  `중위가는 ${formatTransactionMonth(metaByDataset)}까지 12개월간 신고된 거래 기준입니다.`;
