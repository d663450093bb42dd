/** A file that cannot be read as a unit. docs/equipment.md lists each `code` with its `values`. */
export class MtfParseError extends Error {
    constructor(code, values = {}) {
        super(`${code} ${JSON.stringify(values)}`);
        this.name = 'MtfParseError';
        this.code = code;
        this.values = values;
    }
}
