import { StyleSheet, View } from 'react-native';

import { useComplexDetail } from '../../hooks/useComplexDetail';
import { formatPrice } from '../../i18n/format';
import { space } from '../../theme';
import ThemedText from '../common/ThemedText';
import ComplexTitle from './ComplexTitle';
import DistanceList from './DistanceList';

/** A complex's name, address and distances, with the median that its detail screen opens with. */
const ComplexPriceSummary = ({ complex, address, refMonth }) => {
  const { price, medianLabel, distances } = useComplexDetail({ complex, refMonth });

  return (
    <View style={styles.summary}>
      <View>
        <ComplexTitle name={complex.name} type={complex.type} />
        <ThemedText variant="caption" color="secondary">
          {address}
        </ThemedText>
      </View>
      <View>
        <ThemedText variant="subtitle">{formatPrice(price.medianPriceManwon)}</ThemedText>
        <ThemedText variant="caption" color="secondary">
          {medianLabel}
        </ThemedText>
      </View>
      <DistanceList distances={distances} />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: space.small },
});

export default ComplexPriceSummary;
