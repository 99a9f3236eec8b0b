import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/lib/core/domain/medicines/medicine';
import { SECOND_MS } from '@/lib/core/domain/time/durations';
import { type DrugNames, Unavailable } from '@/lib/core/services/drugNames';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_MATCH_COUNT = 20;

const responseSchema = z.object({
  matches: z.array(
    z.object({
      name: z.string().trim().min(1),
      rxcui: z
        .string()
        .regex(/^\d{1,8}$/)
        .optional(),
    }),
  ),
});

/** The request and response are documented in docs/drug-names.md. */
export function createDeviceDrugNames(sourceUrl: string | undefined, sendRequest = fetch): DrugNames {
  return {
    async search(text) {
      if (!sourceUrl?.startsWith('https://')) {
        throw new Unavailable(`drugNameSourceUrl must be an https:// URL, received ${sourceUrl}`);
      }
      const abortController = new AbortController();
      const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
      try {
        // POST keeps `text` out of URLs, which servers log and the phone's HTTP cache stores unencrypted.
        const response = await sendRequest(sourceUrl, {
          method: 'POST',
          body: JSON.stringify({ text }),
          // The default values of the last two headers reveal the phone's languages and system version.
          headers: { 'Content-Type': 'application/json', 'Accept-Language': '*', 'User-Agent': 'Dosewren' },
          credentials: 'omit',
          redirect: 'error',
          signal: abortController.signal,
        });
        if (!response.ok) throw new Error(`Expected a 2xx status, received ${response.status}`);
        const { matches } = responseSchema.parse(await response.json());
        return matches.filter(({ name }) => name.length <= MAX_NAME_LENGTH).slice(0, MAX_MATCH_COUNT);
      } catch (error) {
        throw new Unavailable('The drug-name source gave no valid response', { cause: error });
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
