import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import * as fc from 'fast-check';

jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = require('@gorhom/bottom-sheet/mock');
  // The library's mock never calls onDismiss.
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    dismiss() {
      this.props.onDismiss();
    }
  }
  return { __esModule: true, ...libraryMock, BottomSheetModal };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// The first render of a test file also transforms the modules that React Native loads lazily.
configure({ asyncUtilTimeout: 20_000 });
fc.configureGlobal({ seed: 20270109 });

// The five-minute garbage collection timers of queries must not keep the process running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeEach(() => AsyncStorage.clear());
