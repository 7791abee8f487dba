export * from '../kinds/emergency-contact';
export * from '../kinds/medical';
export * from './card';
export * from './contacts';
export * from './vcard-export';
export { planContactImport, readVCardContacts } from './vcard-import';
