import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Screens stay mounted behind the focused one, so only that one may style the status bar. */
const FocusedStatusBar = ({ style }) => useIsFocused() && <StatusBar style={style} />;

export default FocusedStatusBar;
