import type { PlanQuote } from '../schemas/quote';
import { calculatePlanPrice, type Plan } from './calculatePrice';

export type PlanPreview = Omit<PlanQuote, 'id' | 'expiresAt'>;

/** What the server will quote for `plan`, provided that its catalog has the same prices. */
export function previewPlan(plan: Plan, currency: string): PlanPreview {
  return { kind: 'order', ...plan, price: calculatePlanPrice(plan), currency };
}
