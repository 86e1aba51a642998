import './preview.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { Asset } from 'expo-asset';
import { BackHandler, TextInput } from 'react-native';

import { FONT_FAMILY, fontWeights } from '../src/theme';

// The fonts that app.config.js embeds in a phone build.
const FONTS = [
  [FONT_FAMILY, fontWeights.regular, Inter_400Regular],
  [FONT_FAMILY, fontWeights.semibold, Inter_600SemiBold],
  [FONT_FAMILY, fontWeights.bold, Inter_700Bold],
  ['Ionicons', fontWeights.regular, ioniconsFont],
];

async function loadFont([family, weight, source]) {
  const fontFace = new FontFace(family, `url("${Asset.fromModule(source).uri}")`, { weight });
  document.fonts.add(await fontFace.load());
}

function mapEscapeKeyToBackButton() {
  const handlers = new Set();
  BackHandler.addEventListener = (eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') [...handlers].pop()?.();
  });
}

/** Supplies what a phone has and react-native-web lacks. */
export function prepareBrowser() {
  // BottomSheetTextInput calls this on blur.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
  mapEscapeKeyToBackButton();
  return Promise.all(FONTS.map(loadFont));
}
