// What the export adds to plain iCalendar, so that importing it again loses nothing.
export const TYPE_PROPERTY = 'x-family-vault-type';
/** Ends the UID of an event that was made here. */
export const OWN_UID_SUFFIX = '@family-vault';
