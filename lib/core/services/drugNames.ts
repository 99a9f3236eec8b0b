export interface DrugName {
  name: string;
  /** The RxNorm concept identifier. */
  rxcui?: string;
}

export class Unavailable extends Error {
  override name = 'Unavailable';
}

export interface DrugNames {
  /** Sends `text` and nothing else. Rejects with `Unavailable` without a configured source or a valid response. */
  search: (text: string) => Promise<DrugName[]>;
}
