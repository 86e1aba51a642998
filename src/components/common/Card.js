import { StyleSheet, View } from 'react-native';

import { elevations, palette, radii, space } from '../../theme';
import Touchable from './Touchable';

/** With `onPress`, the whole card is a button. */
const Card = ({ style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: {
    ...elevations.card,
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: radii.medium,
    borderWidth: 1,
    padding: space.medium,
  },
});

export default Card;
