export { DomHandler, isTag, isText, type ChildNode, type Element } from 'domhandler';
export { DomUtils, parseDocument, Parser } from 'htmlparser2';
