export {MtfParseError} from './MtfParseError';
export {parseMtf} from './parseMtf';
