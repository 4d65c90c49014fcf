import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../theme';
import {MAX_NOTE_LENGTH} from '../../utils';
import {Icon} from '../basics/Icon';
import {CharacterCount} from './CharacterCount';
import {RowFieldError} from './FieldError';
import {Input} from './Input';
import type {FieldProps} from './types';

/** A growing text row for a `RowGroup`. */
export function NoteField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>): ReactElement {
  const {
    field,
    fieldState: {error},
  } = useController({control, name});

  return (
    <View>
      <View style={styles.row}>
        <Icon name="text" size={22} />
        <Input
          ref={field.ref}
          aria-label={label}
          variant="body"
          multiline

          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          placeholder={label}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          style={styles.input}
        />
        <CharacterCount text={field.value} max={MAX_NOTE_LENGTH} />
      </View>
      <RowFieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingTop: 15,
    paddingBottom: 15,
  },
});
