import type { DrugName } from '@/lib/core/services/drugNames';

const DRUG_NAMES: DrugName[] = [
  { name: 'Amlodipine', rxcui: '17767' },
  { name: 'Atorvastatin', rxcui: '83367' },
  { name: 'Ibuprofen', rxcui: '5640' },
  { name: 'Levothyroxine', rxcui: '10582' },
  { name: 'Lisinopril', rxcui: '29046' },
  { name: 'Metformin', rxcui: '6809' },
  { name: 'Methotrexate', rxcui: '6851' },
  { name: 'Metoprolol', rxcui: '6918' },
  { name: 'Ramipril', rxcui: '35296' },
  { name: 'Vitamin D' },
];

export function createFakeDrugNames() {
  const sentTexts: string[] = [];
  return {
    sentTexts,
    async search(text: string) {
      sentTexts.push(text);
      return DRUG_NAMES.filter(({ name }) => name.toLowerCase().includes(text.toLowerCase()));
    },
  };
}
