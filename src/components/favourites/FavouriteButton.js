import { useDisclosure } from '../../hooks/useDisclosure';
import { useFavourites } from '../../hooks/useFavourites';
import IconButton from '../common/IconButton';
import DeleteFavouriteDialog from './DeleteFavouriteDialog';

const FavouriteButton = ({ complex, isIdOfComplex }) => {
  const { favourites, addFavourite } = useFavourites();
  const deleteDialog = useDisclosure();
  const favourite = favourites.find(({ complexId }) => isIdOfComplex(complexId));

  return (
    <>
      <IconButton
        role="checkbox"
        aria-checked={Boolean(favourite)}
        label="관심 단지"
        icon={favourite ? 'star' : 'star-outline'}
        color={favourite ? 'star' : 'heading'}
        onPress={favourite ? deleteDialog.open : () => addFavourite(complex)}
      />
      {deleteDialog.isOpen && (
        <DeleteFavouriteDialog
          favourite={favourite}
          name={complex.name}
          onClose={deleteDialog.close}
        />
      )}
    </>
  );
};

export default FavouriteButton;
