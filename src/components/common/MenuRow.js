import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import Card from './Card';
import Icon from './Icon';
import IconTile from './IconTile';
import TitleBlock from './TitleBlock';

/** With `onPress` and no `accessory`, the row ends in a chevron. */
const MenuRow = ({ icon, title, subtitle, accessory, ...props }) => (
  <Card style={styles.row} {...props}>
    {icon && <IconTile name={icon} />}
    <TitleBlock title={title} subtitle={subtitle} />
    {accessory ?? (props.onPress && <Icon name="chevron-forward" color="secondary" />)}
  </Card>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.cardGap,
    minHeight: 62,
    paddingHorizontal: 12,
    paddingVertical: space.cardGap,
  },
});

export default MenuRow;
