import { BUILDING_TYPE_LABELS } from '../../i18n/labels';
import Row from '../common/Row';
import Tag from '../common/Tag';
import ThemedText from '../common/ThemedText';

const ComplexTitle = ({ name, type }) => (
  <Row>
    <ThemedText variant="heading">{name}</ThemedText>
    {type && <Tag label={BUILDING_TYPE_LABELS[type]} />}
  </Row>
);

export default ComplexTitle;
