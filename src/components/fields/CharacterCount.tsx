import type {ReactElement} from 'react';

import {countCharacters} from '../../utils';
import {Text} from '../basics/Text';

/** Fields count instead of setting `maxLength`, which would cut pasted text without notice. */
export function CharacterCount({
  text,
  max,
}: {
  text: string;
  max: number;
}): ReactElement {
  const count = countCharacters(text.trim());
  return (
    <Text variant="caption" color={count > max ? 'danger' : 'textSecondary'}>
      {`${count} / ${max}`}
    </Text>
  );
}
