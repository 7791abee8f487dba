import type { AddressChannel, Channel } from '@vault/core/notifications';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { IconComponent, TextFieldProps } from '../../ui';

export const CHANNEL_LABELS: Record<Channel, string> = { push: 'Notification', email: 'Email', whatsapp: 'WhatsApp' };

interface AddressView {
  title: string;
  icon: IconComponent;
  unconfirmedHint: string;
  inputProps: Partial<TextFieldProps>;
}

export const ADDRESS_VIEWS: Record<AddressChannel, AddressView> = {
  email: {
    title: 'Email address',
    icon: Mail,
    unconfirmedHint: 'Confirm your address below first',
    inputProps: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  },
  whatsapp: {
    title: 'WhatsApp number',
    icon: MessageCircle,
    unconfirmedHint: 'Confirm your number below first',
    inputProps: { inputMode: 'tel', autoComplete: 'tel', hint: 'With the country code, such as +44 7700 900123' },
  },
};
