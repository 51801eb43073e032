import { DAYS_PER_WEEK, MS_PER_DAY } from '../../util/time/units';

const BUCKET_MS = DAYS_PER_WEEK * MS_PER_DAY;

/** The bucket of series and of events longer than `BUCKET_MS`, which every query reads. */
const UNBOUNDED_BUCKET = 'unbounded';

function getBucketKey({ span, rule }) {
  const isUnbounded = rule || span.endMs - span.startMs > BUCKET_MS;
  return isUnbounded ? UNBOUNDED_BUCKET : Math.floor(span.startMs / BUCKET_MS);
}

/** Holds `FakeRecord`s by id and by the week of their start. */
export default function createEventIndex() {
  const recordsById = new Map();
  const buckets = new Map();

  function removeRecord(id) {
    const record = recordsById.get(id);
    if (record) {
      buckets.get(getBucketKey(record)).delete(record);
      recordsById.delete(id);
    }
  }

  function putRecord(record) {
    removeRecord(record.id);
    const bucketKey = getBucketKey(record);
    buckets.set(bucketKey, (buckets.get(bucketKey) ?? new Set()).add(record));
    recordsById.set(record.id, record);
  }

  /** Returns a superset of the records with an occurrence between `fromMs` and `toMs`. */
  function listCandidates(fromMs, toMs) {
    const bucketKeys = [UNBOUNDED_BUCKET];
    for (let key = Math.floor(fromMs / BUCKET_MS) - 1; key * BUCKET_MS <= toMs; key += 1) {
      bucketKeys.push(key);
    }
    return bucketKeys.flatMap((key) => [...(buckets.get(key) ?? [])]);
  }

  return { getRecord: (id) => recordsById.get(id), putRecord, removeRecord, listCandidates };
}
