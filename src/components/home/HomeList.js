import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { useDataRefresh } from '../../hooks/useDataRefresh';
import { palette, space } from '../../theme';
import BudgetSheet from '../budget/BudgetSheet';
import ActionButton from '../common/ActionButton';
import Footnote from '../common/Footnote';
import PageList from '../common/PageList';

/** The list of either Home view, with pull to refresh, paging, the footnote and the budget sheet. */
const HomeList = ({ page, budgetSheet, nextPageLabel, footnote, ...listProps }) => {
  const listRef = useRef(null);
  const { refreshData, isRefreshing } = useDataRefresh();
  useScrollToTop(listRef);

  return (
    <>
      <PageList
        ref={listRef}
        testID="home-list"
        data={page.rows}
        keyExtractor={(row) => String(row.rank ?? row.region.code)}
        initialNumToRender={10}
        refreshControl={
          <RefreshControl
            colors={[palette.primary]}
            refreshing={isRefreshing}
            tintColor={palette.primary}
            onRefresh={refreshData}
          />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {page.hasNextPage && (
              <ActionButton
                label={nextPageLabel}
                variant="outlined"
                isBusy={page.isPageLoading}
                onPress={page.loadNextPage}
              />
            )}
            <Footnote>{footnote}</Footnote>
          </View>
        }
        {...listProps}
      />
      {budgetSheet.isOpen && (
        <BudgetSheet neighbourhoods={page.neighbourhoods} onClose={budgetSheet.close} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  footer: { gap: space.cardGap },
});

export default HomeList;
