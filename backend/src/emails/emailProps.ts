import type { Seller } from '@farhop/core';

import type { EmailContent } from './emailContent';

export type EmailProps = EmailContent & { orderLink: string | null; seller: Seller };

export const QR_CODE_CONTENT_ID = 'qr-code';
