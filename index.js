// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {AppRegistry} from 'react-native';
import {App} from 'app/App';
import {openNitroDriver} from 'infra/database/nitroDriver';
import {openSqlRepository} from 'infra/database/openRepository';
import {archiveStorage} from 'infra/files/archiveStorage';
import {pickFiles} from 'infra/files/pickFiles';
import {saveFile} from 'infra/files/saveFile';
import {name as appName} from './app.json';

const services = {
    openRepository: () => openSqlRepository(openNitroDriver),
    pickFiles,
    saveFile,
    archiveStorage,
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};

function PhoneApp() {
    return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
