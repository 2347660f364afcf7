// A module of its own, so that the table of names is unpacked only when it is needed.
export {decodeHTMLStrict} from 'entities/decode';
