import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {convertUriToPath, discardPath, readFileBytes} from './fileBytes';

// Each copy gets a directory of its own, so one name serves all, and a picked name never becomes part of a path.
const COPY_NAME = 'picked';

async function copyToCache(uri) {
    const [copy] = await keepLocalCopy({files: [{uri, fileName: COPY_NAME}], destination: 'cachesDirectory'});
    if (copy.status !== 'success') {
        throw new Error(`keepLocalCopy failed for uri ${uri}: ${copy.copyError}`);
    }
    return convertUriToPath(copy.localUri);
}

function createPickedFile({uri, name, size}) {
    let copyPath = null;
    // blob-util cannot read a content:// URI reliably, so it only ever gets the path of a copy.
    const getCopyPath = async () => (copyPath ??= await copyToCache(uri));
    return {
        name: name ?? 'Unnamed file',
        getSize: async () => size ?? Number((await ReactNativeBlobUtil.fs.stat(await getCopyPath())).size),
        readBytes: async () => readFileBytes(await getCopyPath()),
        release: async () => {
            if (copyPath !== null) {
                await discardPath(copyPath.slice(0, -`/${COPY_NAME}`.length));
            } else if (Platform.OS === 'ios') {
                // In import mode, iOS hands over a temporary copy, which keepLocalCopy would have moved. On Android, `uri` is the user's own file.
                await discardPath(convertUriToPath(uri));
            }
        },
    };
}

/** Implements `pickFiles` of core/ports/services.js. The picker cannot filter by extension, so it offers all files. */
export async function pickFiles({allowMultiple}) {
    try {
        return (await pick({mode: 'import', type: [types.allFiles], allowMultiSelection: allowMultiple})).map(createPickedFile);
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) {
            return [];
        }
        throw error;
    }
}
