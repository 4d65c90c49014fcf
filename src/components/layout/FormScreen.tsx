import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import {spacing} from '../../theme';
import {Button, type ButtonProps} from '../basics/Button';
import {Banner} from '../feedback/Banner';
import {Footer} from './Footer';
import {useBottomInset} from './useBottomInset';
import {useScreenStyles} from './useScreenStyles';

/** Leaves room for the error text under the focused field. */
const FOCUSED_FIELD_MARGIN = 40;

interface FormScreenProps {
  children: ReactNode;
  submit: ButtonProps;
  /** Why the last submission failed. Shown above the button. */
  errorMessage?: string | null;
}

/** A form whose submit button and focused field both stay above the keyboard. */
export function FormScreen({
  children,
  submit,
  errorMessage,
}: FormScreenProps): ReactElement {
  const styles = useScreenStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomInset + FOCUSED_FIELD_MARGIN}
        extraKeyboardSpace={-bottomInset}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: spacing.xl}]}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{opened: bottomInset}}
        onLayout={({nativeEvent}) =>
          setFooterHeight(nativeEvent.layout.height)
        }>
        <Footer>
          {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button {...submit} />
        </Footer>
      </KeyboardStickyView>
    </View>
  );
}
