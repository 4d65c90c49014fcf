import {screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';

import {LargeAmount} from '../../src/components';
import {renderComponent} from './renderComponent';

/** Renders `value` on a 320 pt phone, and returns its font size after system scaling. */
function getRenderedFontSize(value: string, fontScale: number) {
  Dimensions.set({window: {width: 320, height: 568, scale: 2, fontScale}});
  const {unmount} = renderComponent(<LargeAmount value={value} />);
  const {style, allowFontScaling = true} = screen.getByText(/₹/).props;
  unmount();
  return (
    StyleSheet.flatten(style).fontSize * (allowFontScaling ? fontScale : 1)
  );
}

test('a short amount grows with the system font scale', () => {
  expect(getRenderedFontSize('420.00', 2)).toBeGreaterThan(
    getRenderedFontSize('420.00', 1),
  );
});

test('an amount that already fills the card does not grow', () => {
  expect(getRenderedFontSize('10000000.50', 2)).toBe(
    getRenderedFontSize('10000000.50', 1),
  );
});
