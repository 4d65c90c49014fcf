import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Banner, Card, FieldError, TextLink} from '../../../components';
import {usePlatform} from '../../../platform/PlatformContext';
import {spacing} from '../../../theme';
import {MAX_PHOTO_COUNT, type ExpenseValues} from './formValues';
import {AddPhotoTile, PhotoTile, ResizingTile} from './PhotoTiles';
import type {PhotoCapture} from './usePhotoCapture';

interface PhotoFieldProps {
  control: Control<ExpenseValues>;
  capture: PhotoCapture;
}

function CameraDeniedNotice({
  capture,
}: Pick<PhotoFieldProps, 'capture'>): ReactElement {
  const {t} = useTranslation(['expense', 'common']);
  const {permissions} = usePlatform();
  return (
    <View>
      <Banner
        tone="warning"
        icon="camera-off-outline"
        title={t('photos.deniedTitle')}
        message={t('photos.deniedMessage')}
      />
      <View style={styles.links}>
        <TextLink
          label={t('photos.chooseFromGallery')}
          onPress={capture.pickFromGallery}
        />
        <TextLink
          label={t('common:actions.openSettings')}
          onPress={() => permissions.openSystemSettings()}
        />
      </View>
    </View>
  );
}

export function PhotoField({control, capture}: PhotoFieldProps): ReactElement {
  const {t} = useTranslation('expense');
  const {navigate} = useNavigation();
  const {field, fieldState} = useController({control, name: 'photos'});
  const photos = field.value;
  const {resizingCount} = capture;

  function viewPhoto(initialIndex: number): void {
    navigate('PhotoViewer', {
      photos: photos.map(({id, uri}) => (uri ? {uri} : {photoId: id})),
      initialIndex,
    });
  }

  return (
    <Card title={t('photos.title')}>
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            position={index + 1}
            onView={() => viewPhoto(index)}
            onRemove={() => capture.removePhoto(photo.id)}
          />
        ))}
        {Array.from({length: resizingCount}, (_, index) => (
          <ResizingTile key={index} />
        ))}
        {photos.length + resizingCount < MAX_PHOTO_COUNT && (
          <View style={styles.addTiles}>
            <AddPhotoTile
              icon="camera-outline"
              label={t('photos.camera')}
              disabled={resizingCount > 0}
              onPress={capture.takePhoto}
            />
            <AddPhotoTile
              icon="image-outline"
              label={t('photos.gallery')}
              disabled={resizingCount > 0}
              onPress={capture.pickFromGallery}
            />
          </View>
        )}
      </View>
      <FieldError message={capture.errorMessage ?? fieldState.error?.message} />
      {capture.isCameraDenied && <CameraDeniedNotice capture={capture} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  addTiles: {flexDirection: 'row', gap: spacing.md},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.lg,
    marginBottom: -spacing.md,
  },
});
