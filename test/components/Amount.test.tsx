import {screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';

import {Amount} from '../../src/components';
import {renderComponent} from './renderComponent';

test('the box is taller than the scaled line, so that rounding cannot shrink the text', () => {
  renderComponent(<Amount value="1200.00" />);

  const style = StyleSheet.flatten(screen.getByText('₹1,200').props.style);

  expect(style.minHeight).toBeGreaterThan(
    style.lineHeight * Dimensions.get('window').fontScale,
  );
});
