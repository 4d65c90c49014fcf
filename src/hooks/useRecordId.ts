import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

/** One id for the life of a form, so that a repeated request creates no second record. */
export function useRecordId(): string {
  const [id] = useState(() => generateUuid());
  return id;
}
