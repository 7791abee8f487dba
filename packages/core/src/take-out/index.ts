export { type ArchiveHeader } from './format';
export { generateArchivePassphrase, PASSPHRASE_WORD_COUNT, passphraseFormSchema } from './passphrase';
export { type ArchiveInput, type ArchivePreview, previewArchive } from './read-archive';
export { restoreArchive, type RestoreReport } from './restore';
export { getDefaultChoices, type RestoreChoices } from './restored-record';
export { createSnapshot, listArchivedKinds, type VaultSnapshot } from './snapshot';
export type { ArchiveSummary } from './summary';
export { UnavailableFileError, writeArchive } from './write-archive';
