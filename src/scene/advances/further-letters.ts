// A file of its own lets Metro put the table off until a text needs it.
export { default as further } from './further.json';
