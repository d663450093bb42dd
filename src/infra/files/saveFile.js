import {errorCodes, saveDocuments} from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {discardPath} from './fileBytes';

const {fs} = ReactNativeBlobUtil;

/** Implements `saveFile` of core/ports/services.js. The system's save dialog exports an existing file, so the text goes through the cache. */
export async function saveFile({name, text}) {
    const path = `${fs.dirs.CacheDir}/${name}`;
    try {
        await fs.writeFile(path, text, 'utf8');
        const [result] = await saveDocuments({sourceUris: [encodeURI(`file://${path}`)], fileName: name, mimeType: 'application/json', copy: true});
        if (result.error) {
            throw new Error(`saveDocuments failed for name ${name}: ${result.error}`);
        }
        return true;
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) {
            return false;
        }
        throw error;
    } finally {
        await discardPath(path);
    }
}
