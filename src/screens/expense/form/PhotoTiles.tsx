import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, View} from 'react-native';

import {Icon, Text, Touchable, type Action} from '../../../components';
import {ServerPhoto} from '../../../components/expense';
import {makeStyles, radius, sizes, spacing, useTheme} from '../../../theme';
import type {FormPhoto} from './formValues';

/** How far the remove button's touch target extends past the tile's corner. */
const REMOVE_TARGET_OVERHANG = 14;

interface PhotoTileProps {
  photo: FormPhoto;
  /** Starts at 1. */
  position: number;
  onView: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photo,
  position,
  onView,
  onRemove,
}: PhotoTileProps): ReactElement {
  const {t} = useTranslation('expense');
  const styles = useStyles();
  return (
    <View>
      <Touchable aria-label={t('photos.view', {position})} onPress={onView}>
        {photo.uri === undefined ? (
          <ServerPhoto photoId={photo.id} size={sizes.photoTile} />
        ) : (
          <Image
            source={{uri: photo.uri}}
            style={[styles.tile, styles.filled]}
          />
        )}
      </Touchable>
      <Touchable
        aria-label={t('photos.remove', {position})}
        onPress={onRemove}
        style={styles.removeTarget}>
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onPrimary" />
        </View>
      </Touchable>
    </View>
  );
}

export function ResizingTile(): ReactElement {
  const {t} = useTranslation('expense');
  const styles = useStyles();
  const {colors} = useTheme().theme;
  return (
    <View style={[styles.tile, styles.filled, styles.centered]}>
      <ActivityIndicator
        aria-label={t('photos.preparing')}
        color={colors.link}
      />
    </View>
  );
}

export function AddPhotoTile({
  label,
  icon,
  onPress,
  disabled,
}: Required<Action> & {disabled: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, styles.centered, styles.dashed]}>
      <Icon name={icon} size={26} color="link" />
      <Text variant="caption" color="link" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  tile: {
    width: sizes.photoTile,
    height: sizes.photoTile,
    borderRadius: radius.control,
  },
  filled: {backgroundColor: colors.neutralTint},
  centered: {alignItems: 'center', justifyContent: 'center', gap: spacing.xs},
  dashed: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.link},
  removeTarget: {
    position: 'absolute',
    top: -REMOVE_TARGET_OVERHANG,
    right: -REMOVE_TARGET_OVERHANG + spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.photoOverlay,
  },
}));
