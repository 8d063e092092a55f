export { bisector, extent, greatest, group, groups, least, max, mean, median, min, pairs, range, rollup, sum } from 'd3-array';
