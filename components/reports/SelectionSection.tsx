import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

interface SelectionSectionProps {
  title: string;
  items: { id: string; title: string; subtitle: string | null }[];
  includedIds: readonly string[];
  onToggle: (id: string) => void;
}

export function SelectionSection({ title, items, includedIds, onToggle }: SelectionSectionProps): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map(({ id, ...text }) => {
        const isChecked = includedIds.includes(id);
        return (
          <ListRow
            key={id}
            {...text}
            role="checkbox"
            isChecked={isChecked}
            leading={
              <Icon
                name={isChecked ? 'checkbox' : 'square-outline'}
                color={isChecked ? 'action' : 'textSecondary'}
              />
            }
            trailing={null}
            onPress={() => onToggle(id)}
          />
        );
      })}
    </Section>
  );
}
