import { useRecord, useRecordStore } from '../context/UserRecordsContext';
import { showToast } from '../services/toasts';

/** The favourite complexes, newest first. */
export function useFavourites() {
  const store = useRecordStore();
  const favourites = useRecord('favourites');

  async function addFavourite({ id, name }) {
    const favourite = { complexId: id, name, addedAt: new Date().toISOString() };
    const isSaved = await store.updateRecord('favourites', (current) => [
      favourite,
      ...current.filter(({ complexId }) => complexId !== id),
    ]);
    if (isSaved) showToast('info', '관심 단지에 추가했습니다');
  }

  function deleteFavourite(favourite) {
    store.updateRecord('favourites', (current) =>
      current.filter(({ complexId }) => complexId !== favourite.complexId),
    );
  }

  return { favourites, addFavourite, deleteFavourite };
}
