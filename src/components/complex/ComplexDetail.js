import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useComplexDetail } from '../../hooks/useComplexDetail';
import { useShare } from '../../hooks/useShare';
import { formatTransactionCount } from '../../i18n/format';
import { DEAL_TYPE_LABELS } from '../../i18n/labels';
import { buildComplexShareLines } from '../../i18n/shareText';
import { space } from '../../theme';
import Footnote from '../common/Footnote';
import IconButton from '../common/IconButton';
import InlineSwitch from '../common/InlineSwitch';
import PageList from '../common/PageList';
import Row from '../common/Row';
import Screen from '../common/Screen';
import StackHeader from '../common/StackHeader';
import ThemedText from '../common/ThemedText';
import FavouriteButton from '../favourites/FavouriteButton';
import ComplexOverview from './ComplexOverview';
import TransactionRow from './TransactionRow';

const ComplexDetail = ({ title, complex, address, refMonth, isIdOfComplex, initialSizeM2 }) => {
  const detail = useComplexDetail({ complex, refMonth, initialSizeM2 });
  const shareLines = useShare(refMonth);
  const [isDealTypeOnly, setIsDealTypeOnly] = useState(false);
  const transactions = detail.tableTransactions.filter(
    (transaction) => !isDealTypeOnly || transaction.dealType === detail.dealType,
  );

  const actions = (
    <>
      <IconButton
        icon="share-outline"
        label="단지 공유"
        onPress={() => shareLines(buildComplexShareLines({ complex, address, ...detail }))}
      />
      <FavouriteButton complex={complex} isIdOfComplex={isIdOfComplex} />
    </>
  );
  const listHeader = (
    <>
      <ComplexOverview complex={complex} address={address} refMonth={refMonth} detail={detail} />
      <Row isSpread style={styles.tableHeading}>
        <ThemedText role="heading" variant="heading">
          거래 내역{transactions.length > 0 && ` ${formatTransactionCount(transactions.length)}`}
        </ThemedText>
        <InlineSwitch
          label={`${DEAL_TYPE_LABELS[detail.dealType]}만 보기`}
          isOn={isDealTypeOnly}
          onChange={setIsDealTypeOnly}
        />
      </Row>
    </>
  );

  return (
    <Screen header={<StackHeader title={title} actions={actions} />}>
      <PageList
        gap={0}
        data={transactions}
        renderItem={({ item, index }) => (
          <TransactionRow
            transaction={item}
            isFirst={index === 0}
            isLast={index === transactions.length - 1}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<Footnote>이 조건으로 신고된 거래가 없습니다.</Footnote>}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tableHeading: { marginTop: space.small },
});

export default ComplexDetail;
