import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {spacing} from '../../theme';
import {Footer} from './Footer';
import {useBottomInset} from './useBottomInset';
import {useRefreshControl} from './useRefreshControl';
import {useScreenStyles} from './useScreenStyles';

interface ScreenProps {
  children: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** A new value remounts `children`, scrolled to the top. */
  scrollResetKey?: number;
}

/** A scrolling screen below a navigator's header. */
export function Screen({
  children,
  footer,
  onRefresh,
  scrollResetKey,
}: ScreenProps): ReactElement {
  const styles = useScreenStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = spacing.md + (footer ? 0 : bottomInset);
  return (
    <View style={styles.screen}>
      <ScrollView
        key={scrollResetKey}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        {children}
      </ScrollView>
      {!!footer && <Footer>{footer}</Footer>}
    </View>
  );
}
