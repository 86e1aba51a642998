import { StyleSheet, View } from 'react-native';

import { palette } from '../../theme';
import DataBanners from '../data/DataBanners';

/** The page: a header, the banners about the displayed data, and the content. */
const Screen = ({ header, children }) => (
  <View style={styles.screen}>
    {header}
    <DataBanners />
    {children}
  </View>
);

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.page, flex: 1 },
});

export default Screen;
