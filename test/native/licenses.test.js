import licenses from 'app/screens/about/licenses.json';
import {collectLicenses} from '../../scripts/collectLicenses';

test('licenses.json equals the output of scripts/listLicenses.js', () => {
    expect(licenses).toEqual(collectLicenses());
});
