import { useBudgetRaise } from '../../hooks/useBudgetRaise';
import { formatComplexCount, formatPrice } from '../../i18n/format';
import ActionButton from '../common/ActionButton';
import StateMessage from '../common/StateMessage';

const NoMatchMessage = ({ neighbourhoods, onEditBudget }) => {
  const { raise, applyRaise } = useBudgetRaise(neighbourhoods);

  return (
    <StateMessage
      icon="home-outline"
      title="조건에 맞는 단지가 없습니다"
      hint={
        raise
          ? '최대 금액을 올리면 볼 수 있는 단지가 있습니다.'
          : '금액, 주택 유형이나 면적 조건을 넓혀 보세요.'
      }
    >
      {raise && (
        <ActionButton
          label={`${formatPrice(raise.maxPriceManwon)}까지 올려 ${formatComplexCount(raise.matchCount)} 보기`}
          onPress={applyRaise}
        />
      )}
      <ActionButton
        label="예산 바꾸기"
        variant={raise ? 'link' : 'primary'}
        onPress={onEditBudget}
      />
    </StateMessage>
  );
};

export default NoMatchMessage;
