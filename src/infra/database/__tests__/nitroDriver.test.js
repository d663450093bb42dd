import {NitroSQLite, open} from 'react-native-nitro-sqlite';
import {openNitroDriver} from 'infra/database/nitroDriver';

jest.mock('react-native-nitro-sqlite', () => ({NitroSQLite: {native: {close: jest.fn()}}, open: jest.fn()}));

const connection = {execute: jest.fn(() => ({rows: {_array: [{id: 'a'}]}})), executeBatch: jest.fn()};

beforeEach(() => {
    jest.clearAllMocks();
    open.mockReturnValue(connection);
});

test('closes a connection that survived a reload before it opens', () => {
    openNitroDriver();
    expect(NitroSQLite.native.close.mock.invocationCallOrder[0]).toBeLessThan(open.mock.invocationCallOrder[0]);
});

test('opens when there is no earlier connection to close', () => {
    NitroSQLite.native.close.mockImplementationOnce(() => {
        throw new Error('not open');
    });
    expect(openNitroDriver().query('SELECT id FROM Unit')).toEqual([{id: 'a'}]);
});

test('sends a batch as one call, omitting empty parameter lists', () => {
    openNitroDriver().executeBatch([
        {sql: 'first', parameters: []},
        {sql: 'second', parameters: [1, null]},
    ]);
    expect(connection.executeBatch.mock.calls).toStrictEqual([[[{query: 'first'}, {query: 'second', params: [1, null]}]]]);
});
