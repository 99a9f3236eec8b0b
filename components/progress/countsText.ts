import {
  calculateAdherencePercentage,
  type DoseCounts,
  getCountedDoseCount,
} from '@/lib/core/domain/adherence/adherence';
import { translateText } from '@/lib/i18n';

export function formatAdherence(counts: DoseCounts): string {
  const percentage = calculateAdherencePercentage(counts);
  return percentage === null
    ? translateText('progress.noPercentage')
    : translateText('progress.percentage', { percentage });
}

function joinParts(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns text such as "2 skipped · 5 missed", or an empty string. */
export function formatUntakenCounts({ skippedCount, missedCount }: DoseCounts): string {
  return joinParts([
    skippedCount > 0 && translateText('progress.skipped', { skippedCount }),
    missedCount > 0 && translateText('progress.missed', { missedCount }),
  ]);
}

/** Returns text such as "55 of 60 taken · 5 missed". */
export function formatCounts(counts: DoseCounts & { openCount?: number }): string {
  const { takenCount, openCount = 0 } = counts;
  const doseCount = getCountedDoseCount(counts);
  const text = joinParts([
    doseCount > 0 && translateText('progress.taken', { takenCount, doseCount: doseCount + openCount }),
    formatUntakenCounts(counts),
    openCount > 0 && translateText('progress.open', { openCount }),
  ]);
  return text || translateText('progress.noDoses');
}
