export { chunk, clamp, compact, groupBy, memoize, omit, omitBy, once, partition, pick, range, sortBy, sum, sumBy, uniq, uniqBy } from 'es-toolkit';
