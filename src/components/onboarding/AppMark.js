import Svg, { Path, Rect } from 'react-native-svg';

import { palette } from '../../theme';

// A house that ends in a map pin, as in assets/icon.svg.
const HOUSE_PIN_PATH =
  'M482 192Q512 167 542 192L816 424Q848 468 796 472H744V652Q744 704 692 704H620L536 838Q512 872 488 838L404 704H332Q280 704 280 652V472H228Q176 468 208 424ZM512 412a88 88 0 1 0 0 176a88 88 0 1 0 0-176Z';

const AppMark = () => (
  <Svg width={60} height={60} viewBox="0 0 1024 1024">
    <Rect width={1024} height={1024} rx={300} fill={palette.primary} />
    <Path d={HOUSE_PIN_PATH} fill={palette.accent} fillRule="evenodd" />
  </Svg>
);

export default AppMark;
