import { render } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { LineChart } from 'react-native-wagmi-charts';

import { SeriesLine } from './series-line';
import { getSeriesStyle } from './series-style';
import { US_LOCALE } from '../../../../dev/fakes/fake-locale-service';
import { createVitalsFixture, WEEK_RANGE } from '../../../../tests/support/trend-fixtures';
import { layoutChart } from '../../../domain/charts/chart-layout';
import { buildHeartRateChart } from '../../../domain/trends/vitals-charts';
import { LIGHT_COLORS } from '../../../ui/colors';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

test.each([
  [false, { animateOnMount: 'foreground', animationDuration: 220 }],
  [true, { animateOnMount: undefined, animationDuration: 0 }],
])('with reduced motion %s, the path has %j', async (isMotionReduced, expectedProps) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const renderPath = jest.spyOn(LineChart, 'Path');
  const entries = [
    createVitalsFixture({ heartRate: 70 }, 8),
    createVitalsFixture({ heartRate: 90 }),
  ];
  const chart = buildHeartRateChart(entries, WEEK_RANGE);
  const [series] = chart.seriesList;

  await render(
    <SeriesLine
      series={series}
      layout={layoutChart(chart, { width: 320, height: 150, fontSize: 12 }, US_LOCALE)}
      seriesStyle={getSeriesStyle(series, 0, 'vitals', LIGHT_COLORS)}
    />,
  );

  expect(renderPath.mock.lastCall[0]).toMatchObject(expectedProps);
});
