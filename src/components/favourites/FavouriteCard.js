import { useNavigation } from '@react-navigation/native';

import { useComplex } from '../../hooks/useComplex';
import { useDisclosure } from '../../hooks/useDisclosure';
import { REMOVED_COMPLEX_MESSAGE } from '../../i18n/labels';
import SavedItemCard from '../common/SavedItemCard';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import ComplexPriceSummary from '../complex/ComplexPriceSummary';
import ComplexTitle from '../complex/ComplexTitle';
import InlineRetry from '../data/InlineRetry';
import DeleteFavouriteDialog from './DeleteFavouriteDialog';

const FavouriteCard = ({ favourite }) => {
  const navigation = useNavigation();
  const deleteDialog = useDisclosure();
  const { complexId } = favourite;
  const { status, complex, address, refMonth } = useComplex(complexId);
  const name = complex?.name ?? favourite.name;

  return (
    <>
      <SavedItemCard
        name={name}
        footer={status === 'failed' && <InlineRetry />}
        onOpen={() => navigation.navigate('ComplexDetail', { complexId })}
        onDelete={deleteDialog.open}
      >
        {complex ? (
          <ComplexPriceSummary complex={complex} address={address} refMonth={refMonth} />
        ) : (
          <ComplexTitle name={name} />
        )}
        {status === 'loading' && <Skeleton width="60%" height={48} />}
        {status === 'ready' && !complex && (
          <ThemedText variant="caption" color="warningText">
            {REMOVED_COMPLEX_MESSAGE}
          </ThemedText>
        )}
      </SavedItemCard>
      {deleteDialog.isOpen && (
        <DeleteFavouriteDialog favourite={favourite} name={name} onClose={deleteDialog.close} />
      )}
    </>
  );
};

export default FavouriteCard;
