import { palette } from './index';

const DARK_TEXT = '#000000';
const LIGHT_TEXT = palette.inverse;

const createLineStyle = (label, fill, textColor) => ({ label, fill, textColor });

/** Each line's own colour, with the text colour that has a contrast of at least 4.5:1 on it. */
export const SUBWAY_LINE_STYLES = {
  '1호선': createLineStyle('1', '#0052A4', LIGHT_TEXT),
  '2호선': createLineStyle('2', '#00853E', LIGHT_TEXT),
  '3호선': createLineStyle('3', '#EF7C1C', DARK_TEXT),
  '4호선': createLineStyle('4', '#00A5DE', DARK_TEXT),
  '5호선': createLineStyle('5', '#8936E0', LIGHT_TEXT),
  '6호선': createLineStyle('6', '#B5500B', LIGHT_TEXT),
  '7호선': createLineStyle('7', '#697215', LIGHT_TEXT),
  '8호선': createLineStyle('8', '#DB1166', LIGHT_TEXT),
  '9호선': createLineStyle('9', '#BDB092', DARK_TEXT),
  신분당선: createLineStyle('신분당', '#D4003B', LIGHT_TEXT),
  수인분당선: createLineStyle('수인분당', '#F5A200', DARK_TEXT),
  경의중앙선: createLineStyle('경의중앙', '#77C4A3', DARK_TEXT),
  경춘선: createLineStyle('경춘', '#007A62', LIGHT_TEXT),
  경강선: createLineStyle('경강', '#003DA5', LIGHT_TEXT),
  공항철도: createLineStyle('공항', '#0079AC', LIGHT_TEXT),
  서해선: createLineStyle('서해', '#8FC31F', DARK_TEXT),
  인천1호선: createLineStyle('인천1', '#7CA8D5', DARK_TEXT),
  인천2호선: createLineStyle('인천2', '#ED8B00', DARK_TEXT),
  우이신설선: createLineStyle('우이', '#B0CE18', DARK_TEXT),
  신림선: createLineStyle('신림', '#6789CA', DARK_TEXT),
  김포골드라인: createLineStyle('김포', '#AD8605', DARK_TEXT),
  에버라인: createLineStyle('에버', '#56AD2D', DARK_TEXT),
  의정부경전철: createLineStyle('의정부', '#FDA600', DARK_TEXT),
  'GTX-A': createLineStyle('GTX-A', '#905A89', LIGHT_TEXT),
};

export const getSubwayLineStyle = (lineName) =>
  SUBWAY_LINE_STYLES[lineName] ?? createLineStyle(lineName, palette.secondary, LIGHT_TEXT);
