import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import {usePhotoUri} from '../../hooks';
import {makeStyles, radius} from '../../theme';
import {Icon} from '../basics/Icon';

interface ServerPhotoProps {
  /** Null when the expense has no photo, after its member's data was erased. */
  photoId: string | null;
  size: number;
}

/** A square thumbnail. A failed load is repeated on reconnect and on return to the foreground. */
export function ServerPhoto({photoId, size}: ServerPhotoProps): ReactElement {
  const {t} = useTranslation('review');
  const styles = useStyles();
  const {uri, error} = usePhotoUri(photoId, 'thumbnail');
  const dimensions = {width: size, height: size};
  return (
    <View style={[styles.frame, dimensions]}>
      {uri === undefined ? (
        <Icon
          name={error || !photoId ? 'image-off-outline' : 'image-outline'}
          color="textDisabled"
        />
      ) : (
        <Image
          aria-label={t('photos.thumbnail')}
          source={{uri}}
          style={dimensions}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.neutralTint,
  },
}));
