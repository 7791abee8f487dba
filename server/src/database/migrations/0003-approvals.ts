export const APPROVALS_SQL = `select`;
