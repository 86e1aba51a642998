import PageList from '../../components/common/PageList';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import StateMessage from '../../components/common/StateMessage';
import FavouriteCard from '../../components/favourites/FavouriteCard';
import { useFavourites } from '../../hooks/useFavourites';

const FavouritesScreen = () => (
  <Screen header={<StackHeader title="관심 단지" />}>
    <PageList
      data={useFavourites().favourites}
      keyExtractor={(favourite) => favourite.complexId}
      renderItem={({ item }) => <FavouriteCard favourite={item} />}
      ListEmptyComponent={
        <StateMessage
          icon="star-outline"
          title="아직 관심 단지가 없습니다"
          hint="단지 화면에서 별을 누르면 여기에 모입니다."
        />
      }
    />
  </Screen>
);

export default FavouritesScreen;
