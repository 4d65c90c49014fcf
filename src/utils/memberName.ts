import {i18n} from '../i18n';

/** What the server stores, in every record, for the name of a member whose data it erased. */
const ERASED_MEMBER_NAME = 'Former employee';

/** Returns a name from the server for display: an erased member's is translated. */
export function formatMemberName(name: string): string {
  return name === ERASED_MEMBER_NAME
    ? i18n.t('members:status.formerEmployee')
    : name;
}
