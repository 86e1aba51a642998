import Divider from '../common/Divider';
import PageList from '../common/PageList';
import StateMessage from '../common/StateMessage';

const SearchResultList = ({ entries, renderEntry }) => (
  <PageList
    gap={0}
    data={entries}
    keyExtractor={(entry) => entry.id}
    renderItem={({ item }) => renderEntry(item)}
    ItemSeparatorComponent={Divider}
    ListEmptyComponent={
      <StateMessage
        icon="search-outline"
        title="검색 결과가 없습니다"
        hint="서울·경기·인천의 구, 동 이름으로 찾아보세요."
        isAboveKeyboard
      />
    }
  />
);

export default SearchResultList;
