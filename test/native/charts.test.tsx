import {act, render, screen} from '@testing-library/react-native';
import {Path} from 'react-native-svg';

import {charts} from '../../src/platform/native/charts';

// React Native defines these globals; zrender reads them to detect its environment.
Object.assign(globalThis, {
  self: globalThis,
  navigator: {product: 'ReactNative'},
});

function buildProps(values: number[], size = 200) {
  return {
    option: {
      animation: false,
      series: [
        {
          type: 'pie',
          data: values,
          label: {show: false},
          labelLine: {show: false},
        },
      ],
    },
    width: size,
    height: size,
    onPressItem: jest.fn(),
  };
}

const countSlices = () => screen.UNSAFE_queryAllByType(Path).length;

test('the surface draws one slice per value', async () => {
  const Surface = await charts.loadSurface();

  render(<Surface {...buildProps([1, 2, 3])} />);

  expect(countSlices()).toBe(3);
});

test.each([200, 300])('the surface redraws new values at %d pt', async size => {
  const Surface = await charts.loadSurface();
  render(<Surface {...buildProps([1, 2, 3])} />);

  screen.rerender(<Surface {...buildProps([1, 2], size)} />);

  expect(countSlices()).toBe(2);
});

test("a tap reports its slice's index to the latest handler", async () => {
  const Surface = await charts.loadSurface();
  const props = buildProps([1, 1]);
  render(<Surface {...buildProps([1, 1])} />);
  screen.rerender(<Surface {...props} />);
  const handlers = screen.getByTestId('pan-responder-handler').props;
  const touchOnLeftHalf = {
    nativeEvent: {locationX: 70, locationY: 100},
    touchHistory: {touchBank: []},
  };

  act(() => {
    handlers.onResponderGrant(touchOnLeftHalf);
    handlers.onResponderRelease(touchOnLeftHalf);
  });

  expect(props.onPressItem.mock.calls).toEqual([[1]]);
});
