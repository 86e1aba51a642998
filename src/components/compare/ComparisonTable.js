import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPARED_NEIGHBOURHOODS } from '../../domain/comparison';
import { AGE_BANDS } from '../../domain/residences';
import { AGE_BAND_LABELS } from '../../i18n/labels';
import { ageBandColors, space } from '../../theme';
import Card from '../common/Card';
import ColorKey from '../common/ColorKey';
import Divider from '../common/Divider';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';
import ComparisonCell from './ComparisonCell';

const listDisplayedAgeBands = (cells) =>
  AGE_BANDS.filter((ageBand) =>
    cells.some((cell) =>
      cell.ageBands?.some(({ key, share }) => key === ageBand && share !== null),
    ),
  );

const ComparisonTable = ({ columns, rows }) => (
  <Card style={styles.table}>
    {rows.map(({ label, cells }, rowIndex) => (
      <Fragment key={rowIndex}>
        {rowIndex > 0 && <Divider />}
        <View testID="comparison-row" style={styles.row}>
          <Row wraps style={styles.heading}>
            <ThemedText variant="caption" color="secondary" style={styles.label}>
              {label}
            </ThemedText>
            {listDisplayedAgeBands(cells).map((key) => (
              <ColorKey key={key} color={ageBandColors[key]} label={AGE_BAND_LABELS[key]} />
            ))}
          </Row>
          <View style={styles.cells}>
            {columns.map(({ code, name }, index) => (
              <ComparisonCell key={code} cell={cells[index]} columnName={name} />
            ))}
            {columns.length < MAX_COMPARED_NEIGHBOURHOODS && <View style={styles.emptyCell} />}
          </View>
        </View>
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  table: { paddingHorizontal: space.tiny, paddingVertical: space.tiny },
  row: { gap: space.tiny, paddingVertical: space.small },
  heading: { paddingHorizontal: space.cardGap },
  label: { flexGrow: 1 },
  cells: { alignItems: 'flex-start', flexDirection: 'row', gap: 2 },
  emptyCell: { flex: 1 },
});

export default ComparisonTable;
