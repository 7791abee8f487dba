import type { LoginCategory } from '@vault/core/logins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Wifi from 'lucide-react-native/icons/wifi';
import type { IconComponent } from '../../ui';

export type CredentialName = 'username' | 'password' | 'urls' | 'totp';

interface CategoryView {
  label: string;
  pluralLabel: string;
  /** For use inside a sentence. */
  noun: string;
  icon: IconComponent;
  /** The credentials that the form offers even when they are empty. */
  credentials: readonly CredentialName[];
}

const ALL_CREDENTIALS = ['username', 'password', 'urls', 'totp'] as const;

export const CATEGORY_VIEWS: Record<LoginCategory, CategoryView> = {
  website: { label: 'Website', pluralLabel: 'Websites', noun: 'login', icon: Globe, credentials: ALL_CREDENTIALS },
  bank: {
    label: 'Bank account',
    pluralLabel: 'Banks',
    noun: 'bank account',
    icon: Landmark,
    credentials: ALL_CREDENTIALS,
  },
  card: { label: 'Card', pluralLabel: 'Cards', noun: 'card', icon: CreditCard, credentials: [] },
  wifi: { label: 'Wi-Fi', pluralLabel: 'Wi-Fi', noun: 'Wi-Fi network', icon: Wifi, credentials: ['password'] },
  note: { label: 'Secure note', pluralLabel: 'Secure notes', noun: 'secure note', icon: StickyNote, credentials: [] },
};
