export interface FollowedPerson {
  /** The `profileId` of the person's packages. */
  id: string;
  label: string;
  /** From 1. Distinguishes people with the same `label`. */
  labelNumber: number;
  packageCreatedAt: number;
  importedAt: number;
}

/** Returns text such as "Anna" or "Anna (2)". */
export function formatPersonName({ label, labelNumber }: FollowedPerson): string {
  return labelNumber === 1 ? label : `${label} (${labelNumber})`;
}

export function filterByLabel(people: readonly FollowedPerson[], label: string): FollowedPerson[] {
  return people.filter((person) => person.label.toLowerCase() === label.toLowerCase());
}

/** The person with `personId` keeps their number while their label is unchanged. */
export function assignLabelNumber(
  people: readonly FollowedPerson[],
  personId: string,
  label: string,
): number {
  const sameLabelPeople = filterByLabel(people, label);
  return (
    sameLabelPeople.find(({ id }) => id === personId)?.labelNumber ??
    Math.max(0, ...sameLabelPeople.map(({ labelNumber }) => labelNumber)) + 1
  );
}
