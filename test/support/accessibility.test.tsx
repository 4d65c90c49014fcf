import {render} from '@testing-library/react-native';
import {Pressable, Text, TextInput} from 'react-native';

import {expectAccessibleControls} from './accessibility';

const ICON_GLYPH = '\u{F0001}';

describe('expectAccessibleControls', () => {
  it('accepts a button that is named by its text', () => {
    render(
      <Pressable role="button" onPress={jest.fn()}>
        <Text>Save</Text>
      </Pressable>,
    );

    expect(expectAccessibleControls).not.toThrow();
  });

  it('rejects a pressable without a role', () => {
    render(
      <Pressable onPress={jest.fn()}>
        <Text>Save</Text>
      </Pressable>,
    );

    expect(expectAccessibleControls).toThrow();
  });

  it('rejects an icon button without a label', () => {
    render(
      <Pressable role="button" onPress={jest.fn()}>
        <Text>{ICON_GLYPH}</Text>
      </Pressable>,
    );

    expect(expectAccessibleControls).toThrow();
  });

  it('rejects a text input without a label', () => {
    render(<TextInput placeholder="Amount" />);

    expect(expectAccessibleControls).toThrow();
  });
});
