import { useFavourites } from '../../hooks/useFavourites';
import Dialog from '../common/Dialog';

const DeleteFavouriteDialog = ({ favourite, name, onClose }) => {
  const { deleteFavourite } = useFavourites();

  return (
    <Dialog
      icon="trash-outline"
      title="관심 단지에서 삭제할까요?"
      message={name}
      confirmLabel="삭제"
      isDestructive
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        deleteFavourite(favourite);
      }}
    />
  );
};

export default DeleteFavouriteDialog;
