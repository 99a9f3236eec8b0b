import type { ReactNode } from 'react';

import { LegalDocument } from '@/components/legal/LegalDocument';

export default function PrivacyScreen(): ReactNode {
  return <LegalDocument documentName="privacy" />;
}
