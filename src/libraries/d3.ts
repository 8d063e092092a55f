export { scaleLinear, scaleLog } from 'd3-scale';
export { curveLinear, curveMonotoneX, line, pie } from 'd3-shape';
