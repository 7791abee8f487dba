import { budgetKind } from '../kinds/budget';
import { expenseKind } from '../kinds/expense';
import type { Kind } from '../kinds/kind';
import { paymentKind } from '../kinds/payment';
import { subscriptionKind } from '../kinds/subscription';

export const MONEY_KINDS: readonly Kind[] = [expenseKind, paymentKind, subscriptionKind, budgetKind];
