import { space } from '../../theme';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import PageScrollView from '../common/PageScrollView';
import ScreenFooter from '../common/ScreenFooter';
import WorkplaceFields from './WorkplaceFields';

const INCOMPLETE_PROFILE_HINTS = ['내 직장도 골라 주세요', '두 번째 직장도 골라 주세요'];

/** `form` is the result of `useWorkplaceForm`. */
const WorkplaceForm = ({ form, onSave }) => {
  const isComplete = form.incompleteIndex === -1;
  const isOtherProfileIncomplete = !isComplete && form.activeProfile.sigunguCode !== null;

  return (
    <>
      <PageScrollView gap={space.page}>
        {form.hasObsoleteProfile && (
          <Notice
            isWarning
            text="행정구역이 바뀌어 저장한 직장을 찾을 수 없습니다. 다시 골라 주세요."
          />
        )}
        <WorkplaceFields profile={form.activeProfile} onChange={form.setActiveProfile} />
        {!form.hasSecondProfile && (
          <ActionButton
            label="두 번째 직장 추가"
            icon="add"
            variant="link"
            onPress={form.addSecondProfile}
          />
        )}
        {form.activeIndex === 1 && (
          <ActionButton
            label="두 번째 직장 삭제"
            icon="trash-outline"
            variant="destructiveLink"
            onPress={form.removeSecondProfile}
          />
        )}
      </PageScrollView>
      <ScreenFooter>
        {isOtherProfileIncomplete ? (
          <ActionButton
            label={INCOMPLETE_PROFILE_HINTS[form.incompleteIndex]}
            variant="outlined"
            isLarge
            onPress={() => form.setActiveIndex(form.incompleteIndex)}
          />
        ) : (
          <ActionButton label="저장" isLarge disabled={!isComplete} onPress={onSave} />
        )}
      </ScreenFooter>
    </>
  );
};

export default WorkplaceForm;
