import type { Category } from '@vault/core/money';
import Car from 'lucide-react-native/icons/car';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';
import type { IconComponent } from '../../ui';

export const CATEGORY_ICONS: Record<Category, IconComponent> = {
  groceries: ShoppingBasket,
  dining: Utensils,
  home: House,
  bills: Zap,
  transport: Car,
  travel: Plane,
  health: HeartPulse,
  children: GraduationCap,
  leisure: Ticket,
  gifts: Gift,
  shopping: ShoppingBag,
  other: ReceiptText,
};
