import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {
  fitContainer,
  useImageResolution,
  type Size,
} from 'react-native-zoom-toolkit';

import {Icon, Text} from '../../components';
import {usePhotoUri} from '../../hooks';
import type {PhotoSource} from '../../navigation/types';
import {spacing, useTheme} from '../../theme';

interface ImageProps {
  label: string;
  maxSize: Size<number>;
}

/** Takes the photo's own proportions, so that panning stops at its edges. */
function FittedImage({
  uri,
  label,
  maxSize: {width, height},
}: ImageProps & {uri: string}): ReactElement {
  const {resolution} = useImageResolution({uri});
  const size = resolution
    ? fitContainer(resolution.width / resolution.height, {width, height})
    : {width, height};
  return (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={{uri}}
      resizeMode="contain"
      // Android otherwise decodes the photo at screen size, which blurs it when zoomed.
      resizeMethod="scale"
      style={size}
    />
  );
}

interface ViewerPhotoProps extends ImageProps {
  source: PhotoSource;
  onLoadError: () => void;
}

export function ViewerPhoto({
  source,
  onLoadError,
  ...imageProps
}: ViewerPhotoProps): ReactElement {
  const {t} = useTranslation('review');
  const {colors} = useTheme().theme;
  const download = usePhotoUri(
    'photoId' in source ? source.photoId : null,
    'full',
  );
  const uri = 'uri' in source ? source.uri : download.uri;
  const hasFailed = download.error !== undefined;

  useEffect(() => {
    if (hasFailed) {
      onLoadError();
    }
  }, [hasFailed, onLoadError]);

  if (hasFailed) {
    return (
      <View style={styles.failure}>
        <Icon name="image-off-outline" size={48} color="onPrimary" />
        <Text role="alert" color="onPrimary" align="center">
          {t('photos.loadFailed')}
        </Text>
      </View>
    );
  }
  return uri === undefined ? (
    <ActivityIndicator
      aria-label={t('photos.loading')}
      size="large"
      color={colors.onPrimary}
    />
  ) : (
    <FittedImage uri={uri} {...imageProps} />
  );
}

const styles = StyleSheet.create({
  failure: {alignItems: 'center', gap: spacing.md, padding: spacing.xl},
});
