import { useReferenceData } from '../context/ReferenceDataContext';
import { useServices } from '../context/ServicesContext';
import { describeAttribution } from '../i18n/shareText';
import { showToast } from '../services/toasts';

/** Returns `shareLines(lines)`, which appends the data's source and opens the share sheet. */
export function useShare(refMonth) {
  const { shareText } = useServices();
  const { isSample } = useReferenceData();

  return async function shareLines(lines) {
    try {
      await shareText([...lines, '', describeAttribution({ isSample, refMonth })].join('\n'));
    } catch (error) {
      console.warn(`Sharing failed: ${error.message}`);
      showToast('error', '공유하지 못했습니다', '잠시 뒤 다시 시도해 주세요.');
    }
  };
}
