import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';

import {Banner} from '../../src/components';
import {renderComponent} from './renderComponent';

test('a banner is a live region', () => {
  renderComponent(<Banner tone="danger" message="Could not save" />);

  expect(screen.getByRole('alert')).toHaveProp('aria-live', 'polite');
});

test('a banner is announced only where there are no live regions', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();

  renderComponent(<Banner tone="danger" message="Could not save" />);

  expect(announce.mock.calls).toEqual(
    Platform.select({ios: [['Could not save']], android: []}),
  );
});
