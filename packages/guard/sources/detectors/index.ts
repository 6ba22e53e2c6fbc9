import { card, cardCode } from './card';
import { email, spelledEmail } from './email';
import { iban } from './iban';
import type { Rule } from './rule';

export const RULES: readonly Rule[] = [email, spelledEmail, card, cardCode, iban];
