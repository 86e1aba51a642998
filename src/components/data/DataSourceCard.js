import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n/format';
import { MISSING_VALUE } from '../../i18n/labels';
import { space } from '../../theme';
import Card from '../common/Card';
import Divider from '../common/Divider';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';
import TitleBlock from '../common/TitleBlock';

const DataSourceCard = ({ topic, meta }) => (
  <Card style={styles.card}>
    <Row gap={space.cardGap}>
      <IconTile name={topic.icon} />
      <TitleBlock title={topic.title} subtitle={`기준월 ${formatDate(meta?.refMonth)}`} />
    </Row>
    <ThemedText variant="detail" color="body">
      {meta?.sourceLabel ?? MISSING_VALUE}
    </ThemedText>
    <Divider />
    <View style={styles.limits}>
      {topic.limits.map((limit) => (
        <Row key={limit} gap={6} style={styles.limit}>
          <ThemedText aria-hidden variant="caption" color="secondary">
            •
          </ThemedText>
          <ThemedText variant="caption" color="secondary" style={styles.limitText}>
            {limit}
          </ThemedText>
        </Row>
      ))}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: space.cardGap },
  limits: { gap: space.tiny },
  limit: { alignItems: 'flex-start' },
  limitText: { flex: 1 },
});

export default DataSourceCard;
