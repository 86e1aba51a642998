import { fireEvent, render, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { Path } from 'react-native-svg';

import { createTransaction } from '../../dev/fixtureRows';
import PriceChart from '../../src/components/complex/PriceChart';
import { CHART_HEIGHT, computeChartLayout } from '../../src/components/complex/priceChartLayout';
import { DEFAULT_BUDGET } from '../../src/domain/budget';

const WIDTH = 300;

const createProps = (pointCount, priceRange = DEFAULT_BUDGET.priceRanges.purchase) => ({
  refMonth: '2026-12',
  priceRange,
  transactions: times(pointCount, (index) =>
    createTransaction({
      contractDate: new Date(Date.UTC(2026, 11, 31 - index)).toISOString().slice(0, 10),
      priceManwon: 48_000 + index * 10,
    }),
  ),
});

const computeLayout = (props) => computeChartLayout({ ...props, width: WIDTH });

function renderChart(props) {
  render(<PriceChart {...props} />);
  const chart = screen.getByLabelText(/^실거래가 차트/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: WIDTH } } });
  return chart;
}

test('renders nothing without a transaction', () => {
  render(<PriceChart {...createProps(0)} />);

  expect(screen.toJSON()).toBeNull();
});

describe.each([1, 1000])('with %i points', (pointCount) => {
  test('draws one circle for each', () => {
    renderChart(createProps(pointCount));

    expect(screen.UNSAFE_getByType(Path).props.d.match(/M/g)).toHaveLength(pointCount);
  });

  test('keeps every point inside the chart', () => {
    const { points } = computeLayout(createProps(pointCount));

    expect(points.every(({ x, y }) => x > 0 && x < WIDTH && y > 0 && y < CHART_HEIGHT)).toBe(true);
  });
});

test('a press shows the nearest transaction', () => {
  const props = createProps(1);
  const [{ x, y }] = computeLayout(props).points;
  const nativeEvent = { locationX: x - 10, locationY: y + 10 };

  fireEvent(renderChart(props), 'responderRelease', { nativeEvent });

  expect(screen.getByText('2026.12.31 · 4억 8,000만 · 84.97㎡ · 7층')).toBeVisible();
});

test('the budget band ends at the maximum price', () => {
  const layout = computeLayout(createProps(1, { minPriceManwon: 0, maxPriceManwon: 48_000 }));

  expect(layout.budgetBand.y).toBe(layout.points[0].y);
});

test('an unbounded budget has no band', () => {
  expect(computeLayout(createProps(1)).budgetBand).toBeNull();
});
