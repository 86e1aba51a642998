import identity from 'lodash/identity';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';

import { loadRecordStore } from '../services/recordStore';
import { showToast } from '../services/toasts';

const UserRecordsContext = createContext(null);

const ERROR_HANDLERS = {
  onReadError: () =>
    showToast('warning', '저장된 내용 일부를 읽지 못했습니다', '나머지 내용은 그대로 있습니다.'),
  onWriteError: () =>
    showToast(
      'error',
      '기기에 저장하지 못했습니다',
      '앱을 닫으면 방금 바꾼 내용이 사라집니다. 저장 공간을 확인해 주세요.',
    ),
};

/** Renders `children` once the records are loaded. */
export const UserRecordsProvider = ({ children }) => {
  const [store, setStore] = useState(null);

  useEffect(() => {
    loadRecordStore(ERROR_HANDLERS).then(setStore);
  }, []);

  return store && <UserRecordsContext value={store}>{children}</UserRecordsContext>;
};

export const useRecordStore = () => use(UserRecordsContext);

/** Renders again only when the result of `select` changes, so it must not build a new object. */
export function useRecord(recordName, select = identity) {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getRecord(recordName)));
}

export const useSetting = (settingName) =>
  useRecord('settings', (settings) => settings[settingName]);
