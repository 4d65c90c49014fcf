import {useCallback, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gallery, type GalleryRefType} from 'react-native-zoom-toolkit';

import {IconButton, Text, TextLink} from '../../components';
import type {PhotoSource, ScreenProps} from '../../navigation/types';
import {makeStyles, sizes, spacing} from '../../theme';
import {ViewerPhoto} from './ViewerPhoto';

const MAX_SCALE = 5;

export function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const {t} = useTranslation(['review', 'common']);
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const {photos, initialIndex} = route.params;
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [retryCount, setRetryCount] = useState(0);
  const [hasLoadError, setHasLoadError] = useState(false);
  const [gallerySize, setGallerySize] = useState({width: 0, height: 0});
  const total = photos.length;

  const reportLoadError = useCallback(() => setHasLoadError(true), []);
  const renderPhoto = useCallback(
    (source: PhotoSource, photoIndex: number) => (
      <ViewerPhoto
        key={retryCount}
        source={source}
        maxSize={gallerySize}
        label={t('photos.position', {position: photoIndex + 1, total})}
        onLoadError={reportLoadError}
      />
    ),
    [t, total, gallerySize, retryCount, reportLoadError],
  );

  function showPhoto(photoIndex: number): void {
    setIndex(photoIndex);
    galleryRef.current?.setIndex(photoIndex);
  }

  function retryLoading(): void {
    setHasLoadError(false);
    setRetryCount(retryCount + 1);
  }

  // The gallery's gesture layer covers its items, so every control is in a bar outside it.
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.bar, {paddingTop: top}]}>
        <IconButton
          icon="close"
          color="onPrimary"
          label={t('common:actions.close')}
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          variant="section"
          color="onPrimary"
          style={styles.title}>
          {total > 1
            ? t('photos.position', {position: index + 1, total})
            : t('photos.thumbnail')}
        </Text>
      </View>
      <View
        style={styles.gallery}
        onLayout={event => setGallerySize(event.nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          renderItem={renderPhoto}
          onIndexChange={setIndex}
          maxScale={MAX_SCALE}
          gap={spacing.lg}
        />
      </View>
      <View style={[styles.bar, {paddingBottom: bottom}]}>
        {total > 1 && (
          <IconButton
            icon="chevron-left"
            color="onPrimary"
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
        )}
        <View style={styles.status}>
          {hasLoadError ? (
            <TextLink
              icon="refresh"
              color="onPrimary"
              label={t('common:actions.retry')}
              onPress={retryLoading}
            />
          ) : (
            <Text variant="small" color="onPrimary" align="center">
              {t('photos.zoomHint')}
            </Text>
          )}
        </View>
        {total > 1 && (
          <IconButton
            icon="chevron-right"
            color="onPrimary"
            label={t('photos.next')}
            disabled={index === total - 1}
            onPress={() => showPhoto(index + 1)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.photoBackground},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: {flex: 1},
  gallery: {flex: 1},
  status: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
}));
