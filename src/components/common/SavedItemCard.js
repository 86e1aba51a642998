import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import Card from './Card';
import IconButton from './IconButton';
import Row from './Row';
import Touchable from './Touchable';

/** A saved item: `children` open it, the icon deletes it, and `footer` spans both. */
const SavedItemCard = ({ name, footer, onOpen, onDelete, children }) => (
  <Card>
    <Row style={styles.row}>
      <Touchable style={styles.content} onPress={onOpen}>
        {children}
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`${name} 삭제`}
        color="secondary"
        onPress={onDelete}
      />
    </Row>
    {footer}
  </Card>
);

const styles = StyleSheet.create({
  row: { marginRight: -space.small },
  content: { flex: 1, gap: 2 },
});

export default SavedItemCard;
