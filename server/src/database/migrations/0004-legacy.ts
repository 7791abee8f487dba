export const LEGACY_SQL = `select`;
