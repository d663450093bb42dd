/** The entry point of the browser preview. It renders the same <App> as the phone, with stand-ins for the device. */
import {renderPreview} from './renderPreview';
import {previewServices} from './standIns/previewServices';

renderPreview(previewServices);
