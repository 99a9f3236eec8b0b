import type { ReactNode } from 'react';

import { LegalDocument } from '@/components/legal/LegalDocument';

export default function TermsScreen(): ReactNode {
  return <LegalDocument documentName="terms" />;
}
