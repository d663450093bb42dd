import {AppRegistry} from 'react-native';
import {App} from 'app/App';

export function renderPreview(services) {
    AppRegistry.registerComponent('Preview', () => App);
    AppRegistry.runApplication('Preview', {rootTag: document.getElementById('root'), initialProps: {services}});
}
