// Splitwise writes its export in the account's language. All values here are lower case.
import { CATEGORIES, type Category, CATEGORY_LABELS } from './categories';

/** In the order of Splitwise's columns. */
export const COLUMN_NAMES = {
  date: ['date', 'datum', 'fecha', 'data'],
  description: ['description', 'beschreibung', 'descripción', 'descrizione', 'descrição', 'beschrijving'],
  category: ['category', 'kategorie', 'catégorie', 'categoría', 'categoria', 'categorie'],
  cost: ['cost', 'kosten', 'coût', 'coste', 'costo', 'custo'],
  currency: ['currency', 'währung', 'devise', 'moneda', 'valuta', 'moeda'],
};

const PAYMENT_NAMES = ['payment', 'zahlung', 'paiement', 'pago', 'pagamento', 'betaling', 'betalning'];

const CATEGORY_NAMES: Partial<Record<Category, string[]>> = {
  groceries: ['liquor', 'household supplies', 'lebensmittel'],
  dining: ['dining out', 'food and drink', 'restaurant'],
  home: ['furniture', 'maintenance', 'mortgage', 'pets', 'rent', 'services', 'cleaning', 'möbel', 'miete', 'reinigung'],
  bills: ['utilities', 'electricity', 'heat/gas', 'trash', 'tv/phone/internet', 'water', 'insurance', 'taxes'],
  transport: ['transportation', 'bicycle', 'bus/train', 'car', 'gas/fuel', 'parking', 'taxi', 'auto'],
  travel: ['hotel', 'plane'],
  health: ['medical expenses'],
  children: ['childcare', 'education'],
  leisure: ['entertainment', 'games', 'movies', 'music', 'sports', 'kino'],
  shopping: ['clothing', 'electronics'],
  other: ['general', 'allgemein'],
};

export function isPaymentCategory(name: string): boolean {
  return PAYMENT_NAMES.includes(name.toLowerCase());
}

/** Splitwise writes a group's catch-all category as, for example, "Home - Other". */
export function findCategoryByName(name: string): Category | undefined {
  const [groupName = ''] = name.toLowerCase().split(' - ');
  return CATEGORIES.find(
    (category) =>
      CATEGORY_LABELS[category].toLowerCase() === groupName || CATEGORY_NAMES[category]?.includes(groupName),
  );
}
