import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ShareProfileDraft } from '@/lib/core/domain/sharing/shareProfile';
import type { ShareableItem } from '@/lib/core/usecases/sharing/readShareProfile';

interface ShareToggleSectionProps {
  control: Control<ShareProfileDraft>;
  name: 'medicineIds' | 'vitalTypeIds';
  title: string;
  emptyText: string;
  items: ShareableItem[];
}

export function ShareToggleSection({
  control,
  name,
  title,
  emptyText,
  items,
}: ShareToggleSectionProps): ReactNode {
  const { value: selectedIds, onChange } = useController({ control, name }).field;
  return (
    <Section title={title}>
      {items.length === 0 && <AppText color="textSecondary">{emptyText}</AppText>}
      {items.map(({ id, ...text }) => (
        <SwitchRow
          key={id}
          {...text}
          value={selectedIds.includes(id)}
          onChange={(isSelected) =>
            onChange(isSelected ? [...selectedIds, id] : selectedIds.filter((otherId) => otherId !== id))
          }
        />
      ))}
    </Section>
  );
}
