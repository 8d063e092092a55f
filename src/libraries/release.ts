// Here it is cut down to the one field, so the bundle does not carry the list of dependencies.
export { version } from '../../package.json';
