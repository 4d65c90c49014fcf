import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {SnapbackZoom, type Size} from 'react-native-zoom-toolkit';

import type {PhotoResponse} from '../../api';
import {usePhotoUri} from '../../hooks';
import {makeStyles, radius, spacing, useTheme} from '../../theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {TextLink} from '../basics/TextLink';

import {PhotoCounter} from './PhotoCounter';

const WINDOW_HEIGHT_FRACTION = 0.3;
const BACKDROP_BLUR_RADIUS = 4;

/** The height at which the amount below the pager is visible without scrolling. */
export function usePagerHeight(): number {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
}

interface PhotoPageProps {
  photoId: string;
  index: number;
  count: number;
  size: Size<number>;
  onOpen: () => void;
}

function PhotoPage({
  photoId,
  index,
  count,
  size,
  onOpen,
}: PhotoPageProps): ReactElement {
  const {t} = useTranslation(['review', 'common']);
  const styles = useStyles();
  const {colors} = useTheme().theme;
  const {uri, error, retry} = usePhotoUri(photoId, 'full');

  if (error) {
    return (
      <View style={[styles.placeholder, size]}>
        <Icon name="image-off-outline" size={32} />
        <Text color="textSecondary" align="center">
          {t('photos.loadFailed')}
        </Text>
        <TextLink label={t('common:actions.retry')} onPress={retry} />
      </View>
    );
  }
  if (uri === undefined) {
    return (
      <View style={[styles.placeholder, size]}>
        <ActivityIndicator
          aria-label={t('photos.loading')}
          color={colors.link}
        />
      </View>
    );
  }
  // `Touchable` would dim the photo for the duration of a pinch.
  return (
    <Pressable
      role="button"
      aria-label={t('photos.open', {position: index + 1, total: count})}
      onPress={onOpen}
      style={styles.page}>
      {/* The photo's edge colour fills the card, since cropping it could hide the bill's total. */}
      <Image
        aria-hidden
        source={{uri}}
        blurRadius={BACKDROP_BLUR_RADIUS}
        resizeMode="stretch"
        resizeMethod="resize"
        style={styles.backdrop}
      />
      <SnapbackZoom minScale={1}>
        <Image
          source={{uri}}
          resizeMode="contain"
          resizeMethod="scale"
          style={size}
        />
      </SnapbackZoom>
      <PhotoCounter index={index} count={count} />
    </Pressable>
  );
}

interface BillPhotoPagerProps {
  photos: readonly PhotoResponse[];
  height?: number;
}

/** Pages through whole bill photos. A pinch zooms in place, and a tap opens the viewer. */
export function BillPhotoPager({
  photos,
  height,
}: BillPhotoPagerProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const defaultHeight = usePagerHeight();
  const [width, setWidth] = useState(0);

  const size = {width, height: height ?? defaultHeight};

  function openViewer(initialIndex: number): void {
    navigation.navigate('PhotoViewer', {
      photos: photos.map(photo => ({photoId: photo.id})),
      initialIndex,
    });
  }

  if (photos.length === 0) {
    return null;
  }
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, {height: size.height}]}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}>
        {photos.map((photo, index) => (
          <PhotoPage
            key={photo.id}
            photoId={photo.id}
            index={index}
            count={photos.length}
            size={size}
            onOpen={() => openViewer(index)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.neutralTint,
  },
  page: {overflow: 'hidden', backgroundColor: colors.photoBackground},
  // Magnifies a patch at the photo's left edge, which is usually the surface under the bill.
  backdrop: {
    ...StyleSheet.absoluteFill,
    transformOrigin: '3% 50%',
    transform: [{scale: 32}],
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
}));
