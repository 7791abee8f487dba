/** Bitwarden's `CipherType`. */
export const BITWARDEN_ITEM_TYPES = { login: 1, secureNote: 2, card: 3 } as const;

/** Bitwarden's `FieldType`. */
export const BITWARDEN_FIELD_TYPES = { text: 0, hidden: 1, linked: 3 } as const;

/** A custom field that carries a category for which the export has no item type, so that an import restores it. */
export const CATEGORY_FIELD_NAME = 'Family Vault category';
